import { z } from 'zod';

import { pointSchema } from '@/domain/geo';
import { deployStatusSchema } from '@/domain/statuses';

import { defineEndpoints } from './endpoint';

const { latitude: latitudeSchema, longitude: longitudeSchema } = pointSchema.shape;

const boundsSchema = z.object({
  west: longitudeSchema,
  south: latitudeSchema,
  east: longitudeSchema,
  north: latitudeSchema,
});
export type Bounds = z.infer<typeof boundsSchema>;

const mapSiteSchema = z.object({
  id: z.string(),
  storeId: z.string(),
  name: z.string(),
  city: z.string(),
  location: pointSchema,
  /** The deployment status. A rejected deployment is `rejected`, never `in_progress`. */
  status: deployStatusSchema,
});
export type MapSite = z.infer<typeof mapSiteSchema>;

/** The totals of two or more sites that lie in one square of a grid. */
const mapCellSchema = z.object({
  /** The most frequent city. */
  city: z.string(),
  /** The mean location. */
  location: pointSchema,
  bounds: boundsSchema,
  counts: z.partialRecord(deployStatusSchema, z.number()),
});
export type MapCell = z.infer<typeof mapCellSchema>;

/** Each site is either listed in `sites` or counted in one of `cells`. */
const mapContentSchema = z.object({ sites: z.array(mapSiteSchema), cells: z.array(mapCellSchema) });
export type MapContent = z.infer<typeof mapContentSchema>;

const projectMapSchema = mapContentSchema.extend({
  /** Null when no site has coordinates. */
  bounds: boundsSchema.nullable(),
  missingLocationCount: z.number(),
});
export type ProjectMap = z.infer<typeof projectMapSchema>;

/** A comma-separated list of deployment statuses in a query string. */
export const statusListTextSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(deployStatusSchema).max(deployStatusSchema.options.length));

const numberTextSchema = z.coerce.number<number>();

const mapAreaQuerySchema = z.object({
  west: numberTextSchema.pipe(longitudeSchema),
  south: numberTextSchema.pipe(latitudeSchema),
  east: numberTextSchema.pipe(longitudeSchema),
  north: numberTextSchema.pipe(latitudeSchema),
  statuses: statusListTextSchema.optional(),
});
export type MapAreaQuery = z.infer<typeof mapAreaQuerySchema>;

export const mapEndpoints = defineEndpoints({
  getProjectMap: {
    method: 'GET',
    path: '/projects/:id/map',
    summary: "Locate a project's sites, summed into cells when there are too many to list",
    response: projectMapSchema,
  },
  getMapArea: {
    method: 'GET',
    path: '/projects/:id/map/area',
    summary: "Locate a project's sites within bounds, summed into cells when there are too many to list",
    query: mapAreaQuerySchema,
    response: mapContentSchema,
  },
});
