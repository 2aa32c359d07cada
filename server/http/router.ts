import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { Readable } from 'node:stream';
import { z } from 'zod';

import {
  endpoints,
  type EndpointName,
  type EndpointNameMatching,
  type EndpointOutput,
  type EndpointResponse,
  type Endpoints,
  type ReadEndpointName,
  type WriteEndpointName,
} from '@/domain/api';
import type { Endpoint } from '@/domain/api/endpoint';
import { errorBodySchema } from '@/domain/errors';
import { idSchema, writeSchema } from '@/domain/primitives';
import type { Member } from '@/server/access/member';
import { runInTransaction, type Transaction } from '@/server/database/transaction';
import type { Dependencies } from '@/server/dependencies';
import { computeSha256 } from '@/server/hash';

import type { SessionUser } from './authentication';
import { throwRouteNotFound } from './errors';
import { runIdempotently } from './idempotency';
import { receiveMultipartBody, type ReceivedFile } from './multipart';

declare module 'fastify' {
  interface FastifyRequest {
    receivedFile: ReceivedFile | null;
  }
}

type UploadEndpointName = EndpointNameMatching<{ isMultipart: true }>;

type Caller<Name extends EndpointName> = {
  user: Endpoints[Name] extends { access: 'public' } ? null : SessionUser;
  member: Endpoints[Name] extends { access: string } ? null : Member;
};

type Context<Name extends EndpointName> = Dependencies &
  Caller<Name> & {
    id: Endpoints[Name]['path'] extends `${string}:id${string}` ? string : undefined;
    query: EndpointOutput<Name, 'query'>;
    body: EndpointOutput<Name, 'body'>;
    file: Name extends UploadEndpointName ? ReceivedFile : null;
    reply: FastifyReply;
  };

/** A write has no `pool`: waiting for a second connection while holding one can exhaust the pool. */
type WriteContext<Name extends EndpointName> = Omit<Context<Name>, 'pool'> & { transaction: Transaction };

type UploadContext<Name extends EndpointName> = Context<Name> & {
  /** Runs `operation` in the same transaction and `clientRef` wrapper as `Router.write`. */
  runWrite: <Response>(operation: (transaction: Transaction) => Promise<Response>) => Promise<Response>;
};

/** A stream is sent as it is, so the handler sets its content type and the response schema does not filter it. */
type Handler<Name extends EndpointName, HandlerContext = Context<Name>> = (
  context: HandlerContext,
) => Promise<Readable | (Endpoints[Name] extends { isDownload: true } ? Buffer : EndpointResponse<Name>)>;

/** Registers handlers by endpoint name. The endpoint's definition supplies the path, access and validation. */
export type Router = {
  read<Name extends ReadEndpointName>(name: Name, handler: Handler<Name>): void;
  /** Runs `handler` in one transaction, at most once for each `clientRef`. */
  write<Name extends WriteEndpointName>(name: Name, handler: Handler<Name, WriteContext<Name>>): void;
  /** Receives a file of at most `maxBytes`, then runs `handler` outside any transaction. */
  upload<Name extends UploadEndpointName>(
    name: Name,
    maxBytes: number,
    handler: Handler<Name, UploadContext<Name>>,
  ): void;
  /** Runs `handler` without a session, and therefore without the `clientRef` wrapper. */
  public<Name extends EndpointNameMatching<{ access: 'public' }>>(name: Name, handler: Handler<Name>): void;
};

const paramsSchema = z.object({ id: idSchema });

function buildRouteSchema(name: EndpointName, endpoint: Endpoint): FastifySchema {
  return {
    operationId: name,
    summary: endpoint.summary,
    ...(endpoint.path.includes(':id') && { params: paramsSchema }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    response: { ...(endpoint.response && { 200: endpoint.response }), '4xx': errorBodySchema },
  };
}

/** Many HTTP clients declare JSON on every request, including a DELETE without a body. */
function allowEmptyJsonBody(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', done),
  );
}

export function createRouter(api: FastifyInstance, dependencies: Dependencies): Router {
  api.decorateRequest('receivedFile', null);
  allowEmptyJsonBody(api);

  function runWrite<Response>(request: FastifyRequest, operation: (transaction: Transaction) => Promise<Response>) {
    const { clientRef } = writeSchema.parse(request.body);
    if (!clientRef || !request.user) return runInTransaction(dependencies.pool, operation);

    const { method, routeOptions, params, body, member, receivedFile } = request;
    const content = [method, routeOptions.url, params, member?.orgId, body, receivedFile?.contentHash.toString('hex')];
    const requestHash = computeSha256(JSON.stringify(content));
    return runIdempotently(dependencies.pool, { userId: request.user.id, clientRef, requestHash }, operation);
  }

  function addRoute<Name extends EndpointName>(name: Name, handler: Handler<Name>, maxFileBytes?: number): void {
    const endpoint: Endpoint = endpoints[name];
    api.route<{ Params: { id?: string } }>({
      method: endpoint.method,
      url: endpoint.path,
      config: { access: endpoint.access },
      schema: buildRouteSchema(name, endpoint),
      async preValidation(request) {
        // A mistyped link reads as a missing record, not as a form error.
        if (request.params.id !== undefined && !idSchema.safeParse(request.params.id).success) throwRouteNotFound();
        if (maxFileBytes !== undefined) {
          const { fields, file } = await receiveMultipartBody(request, maxFileBytes);
          request.body = fields;
          request.receivedFile = file;
        }
        request.body ??= {};
      },
      async handler({ user, member, params, query, body, receivedFile }, reply) {
        // authenticateRequest and the route's schema have established the types that Context declares.
        const context = { ...dependencies, user, member, id: params.id, query, body, file: receivedFile, reply };
        const result = await handler(context as Context<Name>);
        return endpoint.response || endpoint.isDownload ? reply.send(result) : reply.code(204).send();
      },
    });
  }

  return {
    read: addRoute,
    public: addRoute,
    write(name, handler) {
      addRoute(name, (context) =>
        runWrite(context.reply.request, (transaction) => handler({ ...context, transaction })),
      );
    },
    upload(name, maxBytes, handler) {
      addRoute(
        name,
        (context) => handler({ ...context, runWrite: (operation) => runWrite(context.reply.request, operation) }),
        maxBytes,
      );
    },
  };
}
