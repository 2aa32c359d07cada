import type { FastifyReply } from 'fastify';
import { Readable } from 'node:stream';

import { LIMITS } from '@/domain/limits';
import type { Router } from '@/server/http/router';

import { serialisePreview, serialiseResult, type JsonChunks } from './response';
import { importSites, parseImport, simulateImport } from './service';

function streamJson(reply: FastifyReply, chunks: JsonChunks): Readable {
  reply.type('application/json; charset=utf-8');
  return Readable.from(chunks, { objectMode: false });
}

export function registerSiteImportRoutes(router: Router): void {
  router.upload('importSites', LIMITS.importBytes, async ({ pool, member, id, body, file, reply, runWrite }) => {
    const parsedImport = await parseImport(pool, { member, projectId: id, options: body.options, file });
    const result = body.options.dryRun
      ? await simulateImport(pool, parsedImport)
      : await runWrite((transaction) => importSites(transaction, parsedImport));
    return streamJson(reply, serialiseResult(result));
  });

  router.upload('previewImport', LIMITS.importBytes, async ({ pool, member, id, body, file, reply }) => {
    const parsedImport = await parseImport(pool, { member, projectId: id, options: body.options, file });
    const result = parsedImport.list.mappingProblem ? null : await simulateImport(pool, parsedImport);
    return streamJson(reply, serialisePreview(parsedImport.list, result));
  });
}
