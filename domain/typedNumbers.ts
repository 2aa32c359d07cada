/** Each pattern captures the whole part and the decimals. */
const NUMBER_PATTERNS = [
  // "12500", "12500.5", "12500,5", ".5"
  /^(?=.*\d)(\d*)(?:[.,](\d*))?$/,
  // "12 500,5"
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
  // "1,250,000.5"
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  // "12,50,000.5"
  /^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/,
];

/**
 * Converts a non-negative number as a person types it to a decimal string. A comma that cannot be grouping is a
 * decimal separator, because some phones' decimal pads have no point. Returns null unless `text` has exactly one
 * reading with at most `maxDecimalCount` decimals. The default refuses "1.000", which is 1000 in many countries.
 */
export function parseTypedNumber(text: string, maxDecimalCount = 2): string | null {
  const readings = NUMBER_PATTERNS.flatMap((pattern) => {
    const match = pattern.exec(text.trim());
    if (!match) return [];
    const [, groupedDigits = '', decimals = ''] = match;
    if (decimals.length > maxDecimalCount) return [];
    const wholeDigits = groupedDigits.replace(/\D/g, '') || '0';
    return [decimals ? `${wholeDigits}.${decimals}` : wholeDigits];
  });
  return readings.length === 1 ? (readings[0] ?? null) : null;
}
