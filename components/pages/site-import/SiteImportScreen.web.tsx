import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { FooterButtons } from '@/components/layout/FooterButtons';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import { useProjectBreadcrumb } from '@/components/pages/projects/useProjectBreadcrumb';
import type { Project } from '@/domain/api/projects';
import { useDevice } from '@/services/device/context';
import { formatQuantity } from '@/utils/formatNumber';

import { DropZone } from './blocks/DropZone';
import { FileSummary } from './blocks/FileSummary';
import { ImportChoices } from './blocks/ImportChoices';
import { countAcceptedRows, ImportCounts } from './blocks/ImportCounts';
import { ImportRowsTable } from './blocks/ImportRowsTable';
import { MappingFields } from './blocks/MappingFields';
import { useFileDrop } from './useFileDrop';
import { useSiteImport, type ImportState } from './useSiteImport';

const STORE_LIST_FILE_TYPES = ['.csv', '.tsv', '.txt', '.xlsx'];

type ImportFooterProps = { state: ImportState; onImport: () => void; onOpenSites: () => void };

function ImportFooter({ state, onImport, onOpenSites }: ImportFooterProps) {
  if (state.savedResult) return <FooterButtons primary={{ label: 'View sites', onPress: onOpenSites }} />;
  const readyCount = state.preview?.result && !state.failure ? countAcceptedRows(state.preview.result) : 0;
  return (
    <FooterButtons
      note={state.activity === 'importing' || state.failure ? undefined : 'This is a preview. No site has been saved.'}
      secondary={{ label: 'Cancel', onPress: onOpenSites, isDisabled: state.activity === 'importing' }}
      primary={{
        label: readyCount > 0 ? `Import ${formatQuantity(readyCount, 'site')}` : 'Import',
        onPress: onImport,
        isLoading: state.activity === 'importing',
        isDisabled: readyCount === 0 || state.activity === 'previewing',
      }}
    />
  );
}

export function SiteImportScreen({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  const { documents } = useDevice();
  const breadcrumb = useProjectBreadcrumb(project);
  const { state, uploadProgress, chooseFile, changeOptions, importSites, retryActivity } = useSiteImport(project.id);
  const isDragging = useFileDrop(chooseFile);

  async function pickFile(): Promise<void> {
    const file = await documents.pickDocument(STORE_LIST_FILE_TYPES);
    if (file) await chooseFile(file);
  }

  if (!state) {
    return (
      <Screen title="Import sites" subtitle={project.name} breadcrumbs={[breadcrumb]}>
        {project.status === 'closed' ? (
          <EmptyState icon="lock" tone="grey" title="This project is closed" message="Reopen it to import sites." />
        ) : (
          <DropZone isDragging={isDragging} onPickFile={pickFile} />
        )}
      </Screen>
    );
  }

  const { file, options, preview, activity, failure, savedResult } = state;
  const isSaved = savedResult !== undefined;
  const result = failure ? null : (savedResult ?? preview?.result);
  const settings = preview &&
    !isSaved && { layout: preview.layout, options, isDisabled: activity === 'importing', onChange: changeOptions };
  const openSites = () => navigation.popTo('Project', { projectId: project.id, tab: 'sites' });

  return (
    <Screen
      title="Import sites"
      subtitle={project.name}
      breadcrumbs={[breadcrumb]}
      footer={<ImportFooter state={state} onImport={importSites} onOpenSites={openSites} />}
    >
      <Card>
        <FileSummary state={state} uploadProgress={uploadProgress} onPickFile={pickFile} />
        {settings && <MappingFields {...settings} />}
        {settings && <ImportChoices {...settings} />}
      </Card>
      {!preview && activity && <CardsSkeleton />}
      {failure && (
        <Notice
          tone="red"
          message={failure.message}
          action={failure.isRetryable ? { label: 'Retry', onPress: retryActivity } : undefined}
        />
      )}
      {!failure && preview?.mappingProblem && (
        <Notice tone="amber" title="Check the columns" message={preview.mappingProblem} />
      )}
      {isSaved && (
        <Notice
          tone="green"
          title="Import finished"
          message={
            savedResult.errors.length > 0
              ? 'Download the error report, fix its rows and import that file.'
              : 'Every row was imported.'
          }
        />
      )}
      {result && <ImportCounts result={result} isSaved={isSaved} />}
      {result && <ImportRowsTable result={result} fileName={file.name} isSaved={isSaved} />}
    </Screen>
  );
}
