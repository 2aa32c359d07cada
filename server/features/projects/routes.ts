import type { Router } from '@/server/http/router';

import { getProjectProgress } from './progress';
import { listProjects } from './queries';
import { createProject, getProject, updateProject } from './service';

export function registerProjectRoutes(router: Router): void {
  router.read('listProjects', ({ pool, member, query }) => listProjects(pool, member, query));
  router.read('getProject', ({ pool, member, id }) => getProject(pool, member, id));
  router.read('getProjectProgress', ({ pool, member, id }) => getProjectProgress(pool, member, id));
  router.write('createProject', ({ transaction, member, body }) => createProject(transaction, member, body));
  router.write('updateProject', ({ transaction, member, id, body }) => updateProject(transaction, member, id, body));
}
