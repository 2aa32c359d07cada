import type { SiteDetail } from '@/domain/api/sites';

/** Adds the ID, which `site.project` omits. */
export function getSiteProject(site: SiteDetail) {
  return { ...site.project, id: site.projectId };
}
