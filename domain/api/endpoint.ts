import type { z } from 'zod';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** One HTTP call. The server, the app, the fake API and the OpenAPI document all read these definitions. */
export type Endpoint = {
  method: HttpMethod;
  /** Relative to `/api`. The only parameter is `:id`, a UUID. */
  path: string;
  summary: string;
  /** `public` needs no session and `user` needs no `X-Org-Id`. When omitted, an active membership is required. */
  access?: 'public' | 'user';
  query?: z.ZodType;
  /** The JSON body or, when `isMultipart` is set, the fields that precede the `file` part. */
  body?: z.ZodType;
  isMultipart?: true;
  /** When omitted, the call answers 204, or with a file's bytes when `isDownload` is set. */
  response?: z.ZodType;
  isDownload?: true;
};

export function defineEndpoints<const Endpoints extends Record<string, Endpoint>>(endpoints: Endpoints): Endpoints {
  return endpoints;
}

/** Replaces the `:id` segment of `endpoint.path` with `id`. */
export function buildPath(endpoint: Pick<Endpoint, 'path'>, id?: string): string {
  if (!endpoint.path.includes(':id')) return endpoint.path;
  if (id === undefined) throw new Error(`id is required to build the path "${endpoint.path}"`);
  return endpoint.path.replace(':id', encodeURIComponent(id));
}
