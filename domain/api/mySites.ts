import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { createTextSchema } from '@/domain/primitives';

import { defineEndpoints } from './endpoint';
import { createIdListTextSchema, siteDetailSchema, siteProjectSchema, siteSchema } from './sites';

export const offlineProjectSchema = siteProjectSchema.extend({ id: z.string() });
export type OfflineProject = z.infer<typeof offlineProjectSchema>;

/** Omits the project, which the manifest carries once for all of its sites. */
export const offlineSiteSchema = siteDetailSchema.omit({ project: true });
export type OfflineSite = z.infer<typeof offlineSiteSchema>;

const manifestSchema = z.object({
  /** The visible projects that are not closed. A site can be added to any of them offline. */
  projects: z.array(offlineProjectSchema),
  /** At most `LIMITS.offlineSiteCount` sites. Unfinished work has priority. */
  sites: z.array(siteSchema.pick({ id: true, updatedAt: true })),
});
export type MySitesManifest = z.infer<typeof manifestSchema>;

export const mySiteEndpoints = defineEndpoints({
  getMySitesManifest: {
    method: 'GET',
    path: '/my-sites',
    summary: "List the IDs and versions of the caller's sites. `manifest` is null while `revision` is current",
    query: z.object({ revision: createTextSchema('Revision', LIMITS.nameLength).optional() }),
    response: z.object({ revision: z.string(), manifest: manifestSchema.nullable() }),
  },
  downloadSites: {
    method: 'GET',
    path: '/my-sites/details',
    summary: 'Read the visible sites among the comma-separated `ids`, for use offline',
    query: z.object({ ids: createIdListTextSchema(LIMITS.siteDetailsPerRequest) }),
    response: z.object({ sites: z.array(offlineSiteSchema) }),
  },
});
