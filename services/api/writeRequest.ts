import type { EndpointInput, EndpointRequest, EndpointResponse, WriteEndpointName } from '@/domain/api';

import type { ApiError } from './apiError';
import type { ApiRequest } from './client';

/** A write as a form describes it: the hook that sends it adds `clientRef`. */
export type WriteRequest<Name extends WriteEndpointName> = Omit<EndpointRequest<Name>, 'body'> & {
  body: Omit<EndpointInput<Name, 'body'>, 'clientRef'>;
};

export type SentResult<Name extends WriteEndpointName> = {
  status: 'sent';
  clientRef: string;
  response: EndpointResponse<Name>;
};
export type RefusedResult = { status: 'refused'; error: ApiError };

export function addClientRef(request: ApiRequest & { body: object }, clientRef: string): ApiRequest {
  return { ...request, body: { ...request.body, clientRef } };
}
