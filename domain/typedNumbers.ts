const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const THOUSANDS_GROUPED_NUMBER = /^[1-9]\d{0,2}((,\d{3})+|(\s\d{3})+)(\.\d*)?$/;
const LAKH_GROUPED_NUMBER = /^[1-9]\d?(,\d{2})+,\d{3}(\.\d*)?$/;

/**
 * Converts a non-negative number as a person types it to a decimal string.
 * Returns null for text that has no single reading, such as "1,5".
 */
export function parseTypedNumber(text: string): string | null {
  const trimmedText = text.trim();
  if (![PLAIN_NUMBER, THOUSANDS_GROUPED_NUMBER, LAKH_GROUPED_NUMBER].some((pattern) => pattern.test(trimmedText)))
    return null;
  return trimmedText.replace(/[,\s]/g, '').replace(/^\./, '0.').replace(/\.$/, '');
}
