import { randomUUID } from 'node:crypto';

import { requireRecord } from '@/domain/errors';

import { listCallers } from './account';
import type { Caller, Context, Handlers } from './handler';
import { isApprovalVisible } from './lookups';
import type { StoredFile } from './store';

export function listOwnFiles({ organisation, member }: Caller, clientRefs: string[]): StoredFile[] {
  return [...organisation.files.values()].filter(
    (file) => file.uploadedBy === member.userId && clientRefs.includes(file.clientRef),
  );
}

function storeUpload({ organisation, member, body, file }: Context<'uploadPhoto'>): StoredFile {
  const id = randomUUID();
  const storedFile = { ...file, id, fileUrl: `/api/files/${id}`, clientRef: body.clientRef, uploadedBy: member.userId };
  organisation.files.set(id, storedFile);
  return storedFile;
}

function findVisibleFile({ organisation, member }: Caller, fileId: string): StoredFile | undefined {
  const file = organisation.files.get(fileId);
  const isVisible = file?.approval ? isApprovalVisible(member, file.approval) : file?.uploadedBy === member.userId;
  return isVisible ? file : undefined;
}

export const fileHandlers: Handlers = {
  uploadPhoto: storeUpload,
  uploadDocument: storeUpload,

  downloadFile({ store, user, id }) {
    const [file] = listCallers(store, user).flatMap((caller) => findVisibleFile(caller, id) ?? []);
    return Buffer.concat(requireRecord(file, 'file').chunks);
  },
};
