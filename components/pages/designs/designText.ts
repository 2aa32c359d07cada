import type { Design } from '@/domain/api/designs';
import type { SiteElement } from '@/domain/api/visits';
import { formatShortDate } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

export const WHOLE_SITE_LABEL = 'Whole site';

export function describeDesign({ version, createdByName, createdAt }: Design): string {
  return joinDetails(`Version ${version}`, createdByName, formatShortDate(createdAt));
}

export function getDesignTargetLabel(elements: readonly SiteElement[], elementId: string | null): string {
  return elements.find((element) => element.id === elementId)?.type ?? WHOLE_SITE_LABEL;
}
