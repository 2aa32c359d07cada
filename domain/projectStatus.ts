import { DomainError } from './errors';
import type { ProjectStatus } from './statuses';

export function assertProjectOpen(project: { status: ProjectStatus }): void {
  if (project.status === 'closed') {
    throw new DomainError('project_not_active', 'This project is closed, so nothing in it can be changed.');
  }
}

export function assertProjectActive(project: { status: ProjectStatus }): void {
  assertProjectOpen(project);
  if (project.status === 'draft') {
    throw new DomainError('project_not_active', 'This project is still a draft. It must be activated first.');
  }
}
