import { EmptyState } from '@/components/common/EmptyState';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

/** What a link to the import opens on the phone. The import itself is in SiteImportScreen.web.tsx. */
export function SiteImportScreen({ projectId }: { projectId: string }) {
  const navigation = useAppNavigation();
  return (
    <Screen title="Import sites">
      <EmptyState
        icon="table"
        title="Import on the web"
        message="Open this project in a browser to import a store list. You can add single sites here."
        action={{ label: 'Open project', onPress: () => navigation.popTo('Project', { projectId, tab: 'sites' }) }}
      />
    </Screen>
  );
}
