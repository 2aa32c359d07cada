import type { EndpointResponse } from '@/domain/api';
import type { Member } from '@/server/access/member';
import type { Database } from '@/server/database/query';
import { computeSha256 } from '@/server/hash';

import { findOpenProjects, findSiteVersions } from './queries';

export async function getManifest(
  database: Database,
  member: Member,
  knownRevision: string | undefined,
): Promise<EndpointResponse<'getMySitesManifest'>> {
  const projects = await findOpenProjects(database, member);
  const activeProjectIds = projects.filter((project) => project.status === 'active').map((project) => project.id);
  const manifest = { projects, sites: await findSiteVersions(database, member, activeProjectIds) };

  const revision = computeSha256(JSON.stringify(manifest)).toString('hex');
  return { revision, manifest: revision === knownRevision ? null : manifest };
}
