import type { ReactNode } from 'react';

import { LoadingScreen, type LoadingScreenProps } from '@/components/layout/LoadingScreen';
import type { Project } from '@/domain/api/projects';
import { useProject } from '@/services/api/projects';

type ProjectLoaderProps = LoadingScreenProps & {
  projectId: string;
  children: (project: Project) => ReactNode;
};

export function ProjectLoader({ projectId, children, ...screenProps }: ProjectLoaderProps) {
  const result = useProject({ id: projectId });
  if (result.data) return children(result.data);
  return <LoadingScreen {...screenProps} result={result} />;
}
