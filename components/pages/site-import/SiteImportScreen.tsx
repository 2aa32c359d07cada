import { EmptyState } from '@/components/common/EmptyState';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import type { Project } from '@/domain/api/projects';

/** What a link to the import opens on the phone. The import itself is in SiteImportScreen.web.tsx. */
export function SiteImportScreen({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  return (
    <Screen title="Import sites" subtitle={project.name}>
      <EmptyState
        icon="table"
        title="Import on the web"
        message="Open this project in a browser to import a store list. You can add single sites here."
        action={{
          label: 'Open project',
          onPress: () => navigation.popTo('Project', { projectId: project.id, tab: 'sites' }),
        }}
      />
    </Screen>
  );
}
