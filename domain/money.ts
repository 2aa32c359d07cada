import Big from 'big.js';
import { data as isoCurrencies } from 'currency-codes';
import { z } from 'zod';

import { createFieldError } from './errors';
import { parseTypedNumber } from './typedNumbers';

export const CURRENCIES = isoCurrencies.map(({ code, currency, digits }) => ({
  code,
  name: currency,
  decimalCount: digits,
}));

const DECIMAL_COUNTS = new Map(CURRENCIES.map(({ code, decimalCount }) => [code, decimalCount]));

export const currencySchema = z
  .string('Choose a currency')
  .trim()
  .toUpperCase()
  .refine((code) => DECIMAL_COUNTS.has(code), 'Choose a currency');

/**
 * A decimal string above zero, parsed to its shortest form: "0100.50" is "100.5".
 * `assertCurrencyPrecision` checks its decimals once the currency is known.
 */
export const amountSchema = z
  .string('Enter an amount')
  .regex(/^-?\d+(\.\d{1,8})?$/, { error: 'Enter an amount, for example 12500 or 12500.50', abort: true })
  .regex(/^-?\d{1,13}(\.|$)/, { error: 'An amount can have at most 13 digits before the decimal point', abort: true })
  .refine((amount) => Big(amount).gt(0), 'Enter an amount greater than 0')
  .overwrite((amount) => Big(amount).toFixed());

export function getDecimalCount(currency: string): number {
  const decimalCount = DECIMAL_COUNTS.get(currency);
  if (decimalCount === undefined) throw new Error(`currency must be an ISO 4217 code, received "${currency}"`);
  return decimalCount;
}

function describeCurrencyPrecision(currency: string): string {
  const decimalCount = getDecimalCount(currency);
  return decimalCount === 0
    ? `${currency} amounts have no decimals`
    : `${currency} amounts have at most ${decimalCount} decimals`;
}

export function assertCurrencyPrecision(field: string, amount: string, currency: string): void {
  if (!Big(amount).round(getDecimalCount(currency)).eq(amount)) {
    throw createFieldError(field, describeCurrencyPrecision(currency));
  }
}

/** Formats `amount` with no grouping, and with no decimals when it is whole: "8000", "0.50". */
export function formatPlainAmount(amount: Big, currency: string): string {
  return amount.toFixed(amount.round().eq(amount) ? 0 : getDecimalCount(currency));
}

function describeUnreadableAmount(text: string, currency: string): string {
  if (text.trim() === '') return 'Enter an amount';
  const hasTooManyDecimals = parseTypedNumber(text, Infinity) !== null;
  return hasTooManyDecimals ? describeCurrencyPrecision(currency) : 'Enter the amount in digits, for example 12500';
}

/** Converts the text of an amount field to a valid amount in `currency`. */
export function createTypedAmountSchema(currency: string) {
  return z
    .string()
    .transform((text, context) => {
      const amount = parseTypedNumber(text, getDecimalCount(currency));
      if (amount !== null) return amount;
      context.addIssue(describeUnreadableAmount(text, currency));
      return z.NEVER;
    })
    .pipe(amountSchema);
}

export function sumAmounts(amounts: readonly Big.BigSource[]): string {
  return amounts.reduce<Big>((total, amount) => total.plus(amount), Big(0)).toFixed();
}
