import type { Router } from '@/server/http/router';

import { createReport, getReport, getReportSiteCounts, listReports } from './service';

export function registerReportRoutes(router: Router): void {
  router.read('listReports', ({ pool, member, id, query }) => listReports(pool, member, id, query));
  router.read('getReportSiteCounts', ({ pool, member, id, query }) => getReportSiteCounts(pool, member, id, query));
  router.read('getReport', ({ pool, member, id }) => getReport(pool, member, id));
  router.write('createReport', ({ transaction, member, id, body }) => createReport(transaction, member, id, body));
}
