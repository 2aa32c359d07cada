import { Screen } from '@/components/layout/Screen';

export function ProjectsPage() {
  return <Screen title="Projects" />;
}
