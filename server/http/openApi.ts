import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { endpoints } from '@/domain/api';
import type { Endpoint } from '@/domain/api/endpoint';
import { errorBodySchema } from '@/domain/errors';

const endpointsByName: Record<string, Endpoint> = endpoints;
const binarySchema = z.string().meta({ format: 'binary' });
const organisationHeadersSchema = z.object({ 'X-Org-Id': z.guid() });

function describeSuccess({ response, isDownload }: Endpoint): object {
  if (isDownload) return { 200: { description: 'The file', content: { '*/*': { schema: binarySchema } } } };
  return response ? { 200: response } : { 204: z.null() };
}

/** Describes the parts of `endpoint` that the route's validation schema does not cover. */
function describeEndpoint(endpoint: Endpoint): FastifySchema {
  const { access, body, isMultipart } = endpoint;
  return {
    response: { ...describeSuccess(endpoint), default: errorBodySchema },
    ...(access === 'public' && { security: [] }),
    ...(access === undefined && { headers: organisationHeadersSchema }),
    ...(isMultipart &&
      body instanceof z.ZodObject && { consumes: ['multipart/form-data'], body: body.extend({ file: binarySchema }) }),
  };
}

const transformRoute: SwaggerTransform = (route) => {
  const endpoint = endpointsByName[route.schema?.operationId ?? ''];
  return jsonSchemaTransform({ ...route, schema: { ...route.schema, ...(endpoint && describeEndpoint(endpoint)) } });
};

/** Serves /openapi.json, which documents the routes registered after this call. */
export async function registerOpenApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Frontage API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    transform: transformRoute,
  });
  api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () => api.swagger());
}
