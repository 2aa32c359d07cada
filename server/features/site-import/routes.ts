import { LIMITS } from '@/domain/limits';
import type { Router } from '@/server/http/router';

import { importSites, parseImport, previewImport, simulateImport } from './service';

export function registerSiteImportRoutes(router: Router): void {
  router.upload('importSites', LIMITS.importBytes, async ({ pool, member, id, body, file, runWrite }) => {
    const parsedImport = await parseImport(pool, { member, projectId: id, options: body.options, file });
    if (body.options.dryRun) return simulateImport(pool, parsedImport);
    return runWrite((transaction) => importSites(transaction, parsedImport));
  });

  router.upload('previewImport', LIMITS.importBytes, async ({ pool, member, id, body, file }) =>
    previewImport(pool, await parseImport(pool, { member, projectId: id, options: body.options, file })),
  );
}
