import type { FastifyInstance } from 'fastify';

import { endpoints, type EndpointName, type EndpointRequest, type EndpointResponse } from '@/domain/api';
import { buildPath, type Endpoint, type HttpMethod } from '@/domain/api/endpoint';
import type { ErrorBody } from '@/domain/errors';

export type HttpRequest = {
  method: HttpMethod;
  url: string;
  headers: Record<string, string>;
  body?: string | FormData;
};
export type HttpResponse = { statusCode: number; headers: Record<string, unknown>; bytes: Buffer };
export type Transport = (request: HttpRequest) => Promise<HttpResponse>;

type Credentials = { token?: string; orgId?: string };
export type UploadFile = { fileName: string; bytes: Uint8Array };
export type ApiRequest<Name extends EndpointName> = EndpointRequest<Name> & { file?: UploadFile };

/** `body` has the endpoint's response fields after a 2xx, and the error's fields otherwise. */
export type ApiResponse<Name extends EndpointName> = HttpResponse & { body: EndpointResponse<Name> & ErrorBody };

export type ApiClient = {
  /** Resolves with the response, whatever its status. */
  send<Name extends EndpointName>(name: Name, request: ApiRequest<Name>): Promise<ApiResponse<Name>>;
  /** Resolves with the response body, and rejects unless the status is 2xx. */
  call<Name extends EndpointName>(name: Name, request: ApiRequest<Name>): Promise<EndpointResponse<Name>>;
};

type RequestParts = { id?: string; query?: unknown; body?: unknown; file?: UploadFile };

function toTextEntries(fields: unknown): [string, string][] {
  return Object.entries(fields ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);
}

function buildFormData({ body, file }: RequestParts): FormData {
  const formData = new FormData();
  for (const [name, value] of toTextEntries(body)) formData.append(name, value);
  if (file) formData.append('file', new Blob([new Uint8Array(file.bytes)]), file.fileName);
  return formData;
}

function buildHttpRequest(endpoint: Endpoint, parts: RequestParts, { token, orgId }: Credentials): HttpRequest {
  const queryString = new URLSearchParams(toTextEntries(parts.query)).toString();
  const request = {
    method: endpoint.method,
    url: `/api${buildPath(endpoint, parts.id)}${queryString && `?${queryString}`}`,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...(orgId && { 'x-org-id': orgId }) },
  };
  if (endpoint.isMultipart) return { ...request, body: buildFormData(parts) };
  if (parts.body === undefined) return request;
  return {
    ...request,
    headers: { ...request.headers, 'content-type': 'application/json' },
    body: JSON.stringify(parts.body),
  };
}

/** Creates the Node client that the demo data, the tests and the benchmark share. */
export function createApiClient(transport: Transport, credentials: Credentials = {}): ApiClient {
  async function sendRequest<Name extends EndpointName>(
    name: Name,
    request: ApiRequest<Name>,
  ): Promise<ApiResponse<Name>> {
    const response = await transport(buildHttpRequest(endpoints[name], request, credentials));
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    return { ...response, body: isJson ? JSON.parse(response.bytes.toString()) : undefined };
  }

  async function callEndpoint<Name extends EndpointName>(name: Name, request: ApiRequest<Name>) {
    const { statusCode, body, bytes } = await sendRequest(name, request);
    if (statusCode >= 300) throw new Error(`${name} answered ${statusCode}: ${bytes.toString()}`);
    return body;
  }

  return { send: sendRequest, call: callEndpoint };
}

export function createFetchTransport(origin: string): Transport {
  return async ({ url, ...init }) => {
    const response = await fetch(origin + url, init);
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      bytes: Buffer.from(await response.arrayBuffer()),
    };
  };
}

export function createInjectTransport(app: FastifyInstance): Transport {
  return async (request) => {
    const { statusCode, headers, rawPayload } = await app.inject(request);
    return { statusCode, headers, bytes: rawPayload };
  };
}
