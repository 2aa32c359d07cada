import { DomainError } from '@/domain/errors';
import type { Member } from '@/server/access/member';
import { queryOptionalRow } from '@/server/database/query';
import { preparedSql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

type UploadedDocument = { id: string; contentType: string };

/** Returns the document that `member` uploaded as `documentRef`, locked against the clean-up of unattached uploads. */
export async function lockUploadedDocument(
  transaction: Transaction,
  member: Member,
  documentRef: string,
): Promise<UploadedDocument> {
  const document = await queryOptionalRow<UploadedDocument>(
    transaction,
    preparedSql`
      SELECT id, content_type FROM files
      WHERE client_ref = ${documentRef} AND uploaded_by = ${member.userId} AND org_id = ${member.orgId}
        AND kind = 'document'
      FOR KEY SHARE`,
  );
  if (!document) throw new DomainError('photo_missing', 'The attached file did not arrive. Attach it again.');
  return document;
}
