import type { Site, SiteFilter } from '@/domain/api/sites';
import type { WriteDetails } from '@/services/outbox/enqueueWrite';
import { joinDetails } from '@/utils/formatText';

/** The sites that an assignment, a cancellation or a restoration applies to. */
export type SiteBatch = {
  projectId: string;
  selection: { siteIds?: string[]; filter?: SiteFilter };
  /** For example "ST-101" or "240 sites". */
  label: string;
  /** The site's name, or the project's. */
  description: string;
};

export function buildSingleSiteBatch(site: Site): SiteBatch {
  return { projectId: site.projectId, selection: { siteIds: [site.id] }, label: site.storeId, description: site.name };
}

export function describeBatchWrite(actionLabel: string, batch: SiteBatch): WriteDetails {
  return {
    title: joinDetails(actionLabel, batch.label),
    subtitle: batch.description,
    targetIds: batch.selection.siteIds,
  };
}
