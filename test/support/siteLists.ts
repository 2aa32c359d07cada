import type { Actor } from './actors';

/** Imports "Store 1" (ST-1) to "Store `siteCount`", and assigns every site of the project to `assignee`. */
export async function createAssignedSites(
  manager: Actor,
  project: { id: string },
  assignee: Actor,
  siteCount: number,
): Promise<void> {
  const rows = Array.from({ length: siteCount }, (_, index) => `ST-${index + 1},Store ${index + 1},Pune`);
  const file = { fileName: 'stores.csv', bytes: Buffer.from(['Store ID,Name,City', ...rows].join('\n')) };
  await manager.call('importSites', { id: project.id, body: {}, file });
  await manager.call('assignSites', { id: project.id, body: { filter: {}, assigneeId: assignee.userId } });
}
