import type { Point } from '@/domain/geo';

import type { Actor } from './actors';

export const CHENNAI = { city: 'Chennai', region: 'South', location: { latitude: 13.0827, longitude: 80.2707 } };

type SiteRow = { city: string; region: string; location: Point };

/** Returns `siteCount` sites in Pune, region West, in rows of 50 that are about 100 m apart. */
export function buildPuneRows(siteCount: number): SiteRow[] {
  return Array.from({ length: siteCount }, (_, index) => ({
    city: 'Pune',
    region: 'West',
    location: { latitude: 18.5 + Math.floor(index / 50) / 1000, longitude: 73.8 + (index % 50) / 1000 },
  }));
}

/** Imports `rows` as "Store 1" (ST-1), "Store 2" (ST-2) and so on. */
export async function importSiteRows(actor: Actor, project: { id: string }, rows: SiteRow[]): Promise<void> {
  const lines = rows.map(({ city, region, location }, index) =>
    [`ST-${index + 1}`, `Store ${index + 1}`, city, region, location.latitude, location.longitude].join(','),
  );
  const bytes = Buffer.from(['Store ID,Name,City,Region,Latitude,Longitude', ...lines].join('\n'));
  await actor.call('importSites', { id: project.id, body: {}, file: { fileName: 'stores.csv', bytes } });
}
