import type { Installation, SiteElement, Submission } from '@/domain/api/visits';

export function findInstallation(deployment: Submission | null, element: SiteElement): Installation | undefined {
  return deployment?.installations.find(({ elementId }) => elementId === element.id);
}
