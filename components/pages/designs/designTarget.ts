import type { SiteElement } from '@/domain/api/visits';

export const WHOLE_SITE_LABEL = 'Whole site';

export function getDesignTargetLabel(elements: readonly SiteElement[], elementId: string | null): string {
  return elements.find((element) => element.id === elementId)?.type ?? WHOLE_SITE_LABEL;
}
