import type { Project, ProjectChanges } from '@/domain/api/projects';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';

/** Returns the function that sends `changes` through the outbox. A failed item reopens in the project form. */
export function useProjectUpdate(project: Project, outboxRef?: string) {
  const { submit } = useOutboxWrite('updateProject', outboxRef);

  return function updateProject(changes: ProjectChanges) {
    return submit(
      { id: project.id, body: changes },
      {
        title: 'Project changes',
        subtitle: project.name,
        targetIds: [project.id],
        formRoute: { name: 'ProjectEdit', params: { projectId: project.id } },
        formValues: changes,
      },
    );
  };
}
