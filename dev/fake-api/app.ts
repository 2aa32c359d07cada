import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, type FastifyPluginAsync, type FastifyRequest } from 'fastify';

import { type EndpointName, endpoints } from '@/domain/api';
import type { Endpoint } from '@/domain/api/endpoint';
import { createClientRefReusedError } from '@/domain/clientRef';
import { LIMITS } from '@/domain/limits';
import { writeSchema } from '@/domain/primitives';
import { parseInput } from '@/domain/validation';
import { sendError } from '@/server/http/errors';
import { receiveMultipartBody } from '@/server/http/multipart';

import { accountHandlers, authenticateRequest } from './account';
import { approvalHandlers } from './approvals';
import { costHandlers } from './costs';
import { decisionHandlers } from './decisions';
import { fileHandlers } from './files';
import { type Context, createNotImplementedError, type Handlers } from './handler';
import { mapHandlers } from './map';
import { notificationHandlers } from './notifications';
import { organisationHandlers } from './organisations';
import { projectHandlers } from './projects';
import { siteHandlers } from './sites';
import { createStore, type Store } from './store';
import { timelineHandlers } from './timeline';
import { visitHandlers } from './visits';

type Dependencies = Pick<Context<EndpointName>, 'store' | 'sendSignInCode'>;

const HANDLERS: Handlers = {
  ...accountHandlers,
  ...approvalHandlers,
  ...costHandlers,
  ...decisionHandlers,
  ...fileHandlers,
  ...mapHandlers,
  ...notificationHandlers,
  ...organisationHandlers,
  ...projectHandlers,
  ...siteHandlers,
  ...timelineHandlers,
  ...visitHandlers,
};

async function parseRequest(request: FastifyRequest, endpoint: Endpoint) {
  const upload = endpoint.isMultipart && (await receiveMultipartBody(request, LIMITS.uploadBytes));
  return {
    query: endpoint.query && parseInput(endpoint.query, request.query),
    body: parseInput(endpoint.body ?? writeSchema, upload?.fields ?? request.body ?? {}),
    file: upload?.file,
  };
}

/** Answers a repeat of `key` with the first response. `content` is everything that identifies the request. */
function runIdempotently({ completedWrites }: Store, key: string, content: string, operation: () => unknown): unknown {
  const write = completedWrites.get(key) ?? { content, response: operation() };
  if (write.content !== content) throw createClientRefReusedError();
  completedWrites.set(key, write);
  return write.response;
}

function addRoute<Name extends EndpointName>(api: FastifyInstance, dependencies: Dependencies, name: Name): void {
  const endpoint: Endpoint = endpoints[name];
  const handleRequest = HANDLERS[name];
  if (!handleRequest) return;

  api.route<{ Params: { id?: string } }>({
    method: endpoint.method,
    url: endpoint.path,
    async handler(request, reply) {
      const caller = authenticateRequest(dependencies.store, request, endpoint);
      const input = await parseRequest(request, endpoint);
      // authenticateRequest and parseRequest have established the types that Context declares.
      const context = { ...dependencies, ...caller, ...input, id: request.params.id, reply } as Context<Name>;
      const buildResponse = () => {
        const result = handleRequest(context);
        return endpoint.response ? endpoint.response.parse(result) : result;
      };

      const { clientRef } = writeSchema.parse(input.body);
      const content = JSON.stringify([request.url, caller.organisation?.id, input.body, input.file?.contentHash]);
      const response = clientRef
        ? runIdempotently(dependencies.store, `${caller.user?.id}:${clientRef}`, content, buildResponse)
        : buildResponse();
      return reply.code(response === undefined ? 204 : 200).send(response);
    },
  });
}

async function serveFakeApi(api: FastifyInstance, { dependencies }: { dependencies: Dependencies }): Promise<void> {
  await api.register(cookie);
  await api.register(multipart);
  api.setErrorHandler(sendError);
  api.get('/health', () => ({ status: 'ok' }));
  for (const name of Object.keys(endpoints) as EndpointName[]) addRoute(api, dependencies, name);
  api.all('/*', { logLevel: 'silent' }, () => Promise.reject(createNotImplementedError()));
}

type FakeApiOptions = Pick<Dependencies, 'sendSignInCode'> & { webApp?: FastifyPluginAsync };

/** Builds the in-memory API, which covers the calls of the acceptance checks and answers every other with 501. */
export async function buildFakeApi({ sendSignInCode, webApp }: FakeApiOptions): Promise<FastifyInstance> {
  const app = Fastify({ logger: { level: 'error' }, forceCloseConnections: true });
  await app.register(serveFakeApi, { prefix: '/api', dependencies: { store: createStore(), sendSignInCode } });
  if (webApp) await app.register(webApp);
  return app;
}
