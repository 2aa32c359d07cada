import type { z } from 'zod';

import { accountEndpoints } from './account';
import { approvalEndpoints } from './approvals';
import { auditEndpoints } from './audit';
import { commentEndpoints } from './comments';
import { costEndpoints } from './costs';
import { designEndpoints } from './designs';
import { fileEndpoints } from './files';
import { mapEndpoints } from './map';
import { membershipEndpoints } from './memberships';
import { mySiteEndpoints } from './mySites';
import { notificationEndpoints } from './notifications';
import { organisationEndpoints } from './organisations';
import { projectEndpoints } from './projects';
import { rateEndpoints } from './rates';
import { reportEndpoints } from './reports';
import { roleEndpoints } from './roles';
import { siteImportEndpoints } from './siteImport';
import { siteEndpoints } from './sites';
import { vendorEndpoints } from './vendors';
import { visitEndpoints } from './visits';

export const endpoints = {
  ...accountEndpoints,
  ...approvalEndpoints,
  ...auditEndpoints,
  ...commentEndpoints,
  ...costEndpoints,
  ...designEndpoints,
  ...fileEndpoints,
  ...mapEndpoints,
  ...membershipEndpoints,
  ...mySiteEndpoints,
  ...notificationEndpoints,
  ...organisationEndpoints,
  ...projectEndpoints,
  ...rateEndpoints,
  ...reportEndpoints,
  ...roleEndpoints,
  ...siteImportEndpoints,
  ...siteEndpoints,
  ...vendorEndpoints,
  ...visitEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

/** The names of the endpoints whose definition is assignable to `Shape`. */
export type EndpointNameMatching<Shape> = {
  [Name in EndpointName]: Endpoints[Name] extends Shape ? Name : never;
}[EndpointName];

export type ReadEndpointName = EndpointNameMatching<{ method: 'GET' }>;
export type WriteEndpointName = Exclude<EndpointName, ReadEndpointName>;

type SchemaPart = 'query' | 'body' | 'response';

/** The value of `Part` before validation, as a client writes it. */
export type EndpointInput<Name extends EndpointName, Part extends SchemaPart> =
  Endpoints[Name] extends Record<Part, infer Schema> ? z.input<Schema> : undefined;

/** The value of `Part` after validation, with defaults applied. */
export type EndpointOutput<Name extends EndpointName, Part extends SchemaPart> =
  Endpoints[Name] extends Record<Part, infer Schema> ? z.output<Schema> : void;

export type EndpointResponse<Name extends EndpointName> = EndpointOutput<Name, 'response'>;

/** The arguments of a call: `id` for a path with `:id`, and `query` and `body` where the endpoint has them. */
export type EndpointRequest<Name extends EndpointName> = (Endpoints[Name]['path'] extends `${string}:id${string}`
  ? { id: string }
  : { id?: undefined }) &
  (Endpoints[Name] extends { body: unknown } ? { body: EndpointInput<Name, 'body'> } : { body?: undefined }) & {
    query?: EndpointInput<Name, 'query'>;
  };
