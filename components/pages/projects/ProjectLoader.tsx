import type { ReactNode } from 'react';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/layout/Screen';
import type { Project } from '@/domain/api/projects';
import { useProject } from '@/services/api/projects';

type ProjectLoaderProps = {
  projectId: string;
  /** The title of the loading and error screens. */
  title: string;
  children: (project: Project) => ReactNode;
};

export function ProjectLoader({ projectId, title, children }: ProjectLoaderProps) {
  const result = useProject({ id: projectId });
  if (result.data) return children(result.data);
  return (
    <Screen title={title}>
      <QueryView result={result} />
    </Screen>
  );
}
