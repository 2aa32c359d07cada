import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { endpoints, type EndpointName, type EndpointResponse } from '@/domain/api';
import { buildPath, type Endpoint } from '@/domain/api/endpoint';
import { errorBodySchema } from '@/domain/errors';
import type { LocalFileStore, TemporaryFile } from '@/services/device/types';

import { buildClientError, RequestError } from './apiError';
import { startUploadTimer } from './uploadTimer';

const REQUEST_TIMEOUT_MS = 15_000;

/** An `EndpointRequest` whose endpoint is known only at run time. */
export type ApiRequest = { id?: string; query?: unknown; body?: unknown };

export type Upload = {
  /** The `file` part of a multipart endpoint. */
  file?: TemporaryFile;
  /** Receives the fraction of the body that has been sent, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
};

type SendOptions = Upload & { headers: Record<string, string> };

type Device = { apiOrigin: string; files: Pick<LocalFileStore, 'appendFilePart'> };

async function buildFormData(device: Device, fields: unknown, file: TemporaryFile): Promise<FormData> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) {
    if (value !== undefined) formData.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  await device.files.appendFilePart(formData, file);
  return formData;
}

// On Android, axios's `timeout` covers the whole call, so an upload is aborted by its own timer instead.
async function sendMultipart(config: AxiosRequestConfig, onProgress?: (fraction: number) => void) {
  const controller = new AbortController();
  const timer = startUploadTimer(() => controller.abort());
  try {
    return await axios.request({
      ...config,
      // Without it, axios labels a React Native FormData as URL-encoded. Each platform adds the boundary.
      headers: { ...config.headers, 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        timer.recordProgress(progress);
        onProgress?.(progress);
      },
    });
  } finally {
    timer.stop();
  }
}

function parseResponse(endpoint: Endpoint, { status, data }: AxiosResponse): unknown {
  if (status >= 300) {
    const errorBody = errorBodySchema.safeParse(data);
    throw new RequestError(
      errorBody.success ? { status, ...errorBody.data } : buildClientError('unexpected_response', status),
    );
  }
  if (!endpoint.response) return undefined;

  const result = endpoint.response.safeParse(data);
  if (result.success) return result.data;
  console.error(`The response of ${endpoint.method} ${endpoint.path} does not match its schema`, result.error.issues);
  throw new RequestError(buildClientError('unexpected_response', status));
}

/** Resolves to the validated response of a 2xx, and otherwise rejects with a `RequestError`. */
export async function sendRequest<Name extends EndpointName>(
  device: Device,
  name: Name,
  request: ApiRequest,
  { headers, file, onUploadProgress }: SendOptions,
): Promise<EndpointResponse<Name>> {
  const endpoint: Endpoint = endpoints[name];
  const config: AxiosRequestConfig = {
    method: endpoint.method,
    url: `${device.apiOrigin}/api${buildPath(endpoint, request.id)}`,
    params: request.query,
    paramsSerializer: { indexes: null },
    data: file ? await buildFormData(device, request.body, file) : request.body,
    headers,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    // Keeps the session cookie out of the phone's cookie jar. A browser sends same-origin cookies regardless.
    withCredentials: false,
  };

  try {
    const response = await (file ? sendMultipart(config, onUploadProgress) : axios.request(config));
    return parseResponse(endpoint, response) as EndpointResponse<Name>;
  } catch (error) {
    throw axios.isAxiosError(error) ? new RequestError(buildClientError('no_connection')) : error;
  }
}
