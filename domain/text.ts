/** Normalises `text` for comparison: trimmed, single-spaced and case-folded across Unicode. */
export function toComparisonKey(text: string): string {
  // Upper-casing first folds ß to ss. The final sigma is replaced so that a substring folds like the whole.
  return text.normalize('NFC').trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase().replace(/ς/g, 'σ');
}

/** Formats `count` with its noun, for example "1 site" or "1,200 sites". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}
