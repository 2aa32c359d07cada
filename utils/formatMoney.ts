import Big from 'big.js';

import { formatPlainAmount } from '@/domain/money';

const currencyFormats = new Map<string, Intl.NumberFormat>();

function getCurrencyFormat(currency: string, fractionDigits: number): Intl.NumberFormat {
  const cacheKey = `${currency}:${fractionDigits}`;
  const currencyFormat =
    currencyFormats.get(cacheKey) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  currencyFormats.set(cacheKey, currencyFormat);
  return currencyFormat;
}

/** Uses the currency's sign and the device's digit grouping, without zero decimals: "₹1,00,000", "₹50.25". */
export function formatMoney(amount: string | Big, currency: string): string {
  const plainAmount = formatPlainAmount(Big(amount), currency);
  const [, decimals = ''] = plainAmount.split('.');
  // Hermes formats only numbers. A double holds 15 significant digits exactly, and the result is only displayed.
  return getCurrencyFormat(currency, decimals.length).format(Number(plainAmount));
}
