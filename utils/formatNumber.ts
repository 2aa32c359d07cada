// The undefined locale selects the device's digit grouping.
const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;

/** "25,596" */
export function formatCount(count: number): string {
  return numberFormat.format(count);
}

/** "1 site", "240 sites" */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Rounds to at most `fractionDigits` decimals: "35.9", "30". */
export function formatDecimal(value: number, fractionDigits: 0 | 1 | 2 = 1): string {
  return numberFormat.format(Number(value.toFixed(fractionDigits)));
}

/** "120 m", "1.4 km", "312 km" */
export function formatDistance(distanceM: number): string {
  if (Math.round(distanceM) < 1000) return `${Math.round(distanceM)} m`;
  return `${formatDecimal(distanceM / 1000, distanceM < 100_000 ? 1 : 0)} km`;
}

/** "184 KB", "2.5 MB" */
export function formatFileSize(byteCount: number): string {
  if (byteCount < BYTES_PER_MB) return `${Math.ceil(byteCount / BYTES_PER_KB)} KB`;
  return `${formatDecimal(byteCount / BYTES_PER_MB)} MB`;
}

/** "19.0552, 72.8296" */
export function formatCoordinates({ latitude, longitude }: { latitude: number; longitude: number }): string {
  return `${latitude.toFixed(4)}, ${longitude.toFixed(4)}`;
}
