import Fastify, { LogController, type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import { randomUUID } from 'node:crypto';

import { LIMITS } from '@/domain/limits';

import type { Dependencies } from './dependencies';
import { serveApi } from './http/api';
import { sendError } from './http/errors';

// Long enough for the largest upload over a slow mobile link.
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;

export type ServerOptions = Dependencies & {
  /** Serves every path outside /api, with its own security headers. */
  webApp?: FastifyPluginAsync;
};

export async function buildServer({ webApp, ...dependencies }: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: dependencies.config.logLevel },
    // The onResponse hook below writes one line for each request, where Fastify would write two.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: dependencies.config.trustProxy,
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.addHook('onResponse', async ({ log, method, url, ip, user }, { statusCode, elapsedTime }) => {
    log.info(
      { method, url, ip, userId: user?.id, statusCode, durationMs: Math.round(elapsedTime) },
      'Request completed',
    );
  });
  await app.register(serveApi, { prefix: '/api', dependencies });
  if (webApp) await app.register(webApp);
  return app;
}
