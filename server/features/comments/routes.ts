import type { Router } from '@/server/http/router';

import { createComment, listComments } from './service';

export function registerCommentRoutes(router: Router): void {
  router.read('listComments', ({ pool, member, id, query }) => listComments(pool, member, id, query));
  router.write('createComment', ({ transaction, member, id, body }) =>
    createComment(transaction, member, id, body.text),
  );
}
