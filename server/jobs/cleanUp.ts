import type { Dependencies } from '@/server/dependencies';
import { deleteExpiredSessions } from '@/server/features/account/sessions';
import { deleteExpiredCodes } from '@/server/features/account/signInCodes';
import { deleteUnattachedUploads } from '@/server/features/files/service';
import { deleteExpiredReports } from '@/server/features/reports/service';
import { deleteExpiredClientRequests } from '@/server/http/idempotency';

export async function deleteExpiredData(dependencies: Dependencies): Promise<void> {
  await deleteExpiredCodes(dependencies.pool);
  await deleteExpiredSessions(dependencies.pool);
  await deleteExpiredClientRequests(dependencies.pool);
  await deleteUnattachedUploads(dependencies);
  await deleteExpiredReports(dependencies);
}
