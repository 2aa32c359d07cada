import { requireRecord } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import type { Router } from '@/server/http/router';

import { isImageType } from './contentType';
import type { FileRow } from './queries';
import { getThumbnail, getVisibleFile, storeUpload } from './service';

// A file never changes, but access to it can end, and the next user of a browser must not be served its copy.
const CACHE_HEADERS = { 'cache-control': 'private, max-age=3600', vary: 'authorization, cookie' };

function buildContentDisposition({ contentType, fileName }: FileRow): string {
  // RFC 8187 also reserves four characters that encodeURIComponent keeps.
  const encodedName = encodeURIComponent(fileName).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
  return `${isImageType(contentType) ? 'inline' : 'attachment'}; filename*=UTF-8''${encodedName}`;
}

export function registerFileRoutes(router: Router): void {
  router.upload('uploadPhoto', LIMITS.uploadBytes, ({ member, body, file, ...dependencies }) =>
    storeUpload(dependencies, member, { ...file, kind: 'photo', clientRef: body.clientRef }),
  );

  router.upload('uploadDocument', LIMITS.uploadBytes, ({ member, body, file, ...dependencies }) =>
    storeUpload(dependencies, member, { ...file, kind: 'document', clientRef: body.clientRef }),
  );

  router.read('downloadFile', async ({ pool, fileStore, user, id, query, reply }) => {
    const file = await getVisibleFile(pool, user.id, id);
    if (query.size === 'thumbnail') {
      const thumbnail = await getThumbnail(fileStore, file);
      reply.headers(CACHE_HEADERS).type('image/jpeg');
      return thumbnail;
    }

    const stream = requireRecord(await fileStore.openFile(file.id), 'file');
    reply.headers({
      ...CACHE_HEADERS,
      'content-type': file.contentType,
      'content-length': file.byteCount,
      'content-disposition': buildContentDisposition(file),
    });
    return stream;
  });
}
