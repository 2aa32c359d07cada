import type { Project } from '@/domain/api/projects';

export function getClosedReason({ status }: Pick<Project, 'status'>): string | null {
  return status === 'closed' ? 'This project is closed.' : null;
}

/** For an action that a draft project refuses too. */
export function getInactiveReason(project: Pick<Project, 'status'>): string | null {
  return project.status === 'draft' ? 'This project is still a draft.' : getClosedReason(project);
}
