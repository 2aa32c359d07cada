import { toComparisonKey } from './text';

/** Returns the text that a site search matches. The line breaks keep a match within one field. */
export function buildSearchKey(site: { storeId: string; name: string; city: string }): string {
  return [site.storeId, site.name, site.city].map(toComparisonKey).join('\n');
}
