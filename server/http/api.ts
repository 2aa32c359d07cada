import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { constants } from 'node:zlib';
import { z } from 'zod';

import { createValidationError } from '@/domain/validation';
import type { Dependencies } from '@/server/dependencies';
import { registerFeatureRoutes } from '@/server/features/routes';

import { authenticateRequest } from './authentication';
import { throwRouteNotFound } from './errors';
import { registerOpenApi } from './openApi';
import { createRouter } from './router';

// For each IP address and sign-in route. It leaves room for an office or a mobile carrier behind one address.
const SIGN_IN_RATE_LIMIT = { max: 600, timeWindow: '1 minute' };

// For a page of a list, a compression stream and the default levels take longer than the query.
const COMPRESSION_OPTIONS = {
  globalDecompression: false,
  syncThreshold: 64 * 1024,
  zlibOptions: { level: constants.Z_BEST_SPEED },
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
};

// @fastify/helmet would build this middleware again for each request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'self'"] } },
});

function compileValidator({ schema }: { schema: z.ZodType }) {
  const compiledSchema = z.compile(schema);
  return (input: unknown) => {
    const result = compiledSchema.safeParse(input);
    return result.success ? { value: result.data } : { error: createValidationError(result.error) };
  };
}

/** Parsing removes every field that the endpoint does not declare. */
function compileSerializer({ schema }: { schema: z.ZodType }) {
  const compiledSchema = z.compile(schema);
  return (response: unknown) => JSON.stringify(compiledSchema.parse(response));
}

/** The Fastify plugin for everything under /api. */
export async function serveApi(api: FastifyInstance, { dependencies }: { dependencies: Dependencies }): Promise<void> {
  api.setValidatorCompiler(compileValidator);
  api.setSerializerCompiler(compileSerializer);
  api.setNotFoundHandler(throwRouteNotFound);
  api.addHook('onRoute', ({ method, config }) => {
    if (method === 'POST' && config?.access === 'public') config.rateLimit = SIGN_IN_RATE_LIMIT;
  });

  api.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  await api.register(compress, COMPRESSION_OPTIONS);
  await api.register(cookie);
  await api.register(multipart);
  await api.register(rateLimit, { global: false });
  await registerOpenApi(api);

  api.decorateRequest('user', null);
  api.decorateRequest('member', null);
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store').header('x-request-id', request.id);
    await authenticateRequest(request, dependencies);
  });

  const healthSchema = { summary: 'Check that the server reaches its database', security: [] };
  api.get('/health', { config: { access: 'public' }, schema: healthSchema }, async () => {
    await dependencies.pool.query('SELECT 1');
    return { status: 'ok' };
  });
  registerFeatureRoutes(createRouter(api, dependencies));
}
