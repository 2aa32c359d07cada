import { ItemList } from '@/components/common/ItemList';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { useProjectBreadcrumb } from '@/components/pages/projects/useProjectBreadcrumb';
import type { Project } from '@/domain/api/projects';
import type { SiteFilter } from '@/domain/api/sites';
import { LIMITS } from '@/domain/limits';
import { useProjectProgress } from '@/services/api/projects';
import { useRecentReports } from '@/services/api/reports';

import { NewReportSection } from './blocks/NewReportSection';
import { ReportCard } from './blocks/ReportCard';
import { describeFilter } from './describeFilter';
import { useScrollToReport } from './useScrollToReport';

type ReportsScreenProps = {
  project: Project;
  /** The report that was just requested, or that a notification links to. */
  reportId?: string;
  filter: SiteFilter;
  onFilterChange: (filter: SiteFilter) => void;
};

export function ReportsScreen({ project, reportId, filter, onFilterChange }: ReportsScreenProps) {
  const breadcrumb = useProjectBreadcrumb(project);
  const reports = useRecentReports(project.id);
  const listRef = useScrollToReport(reports.data, reportId);
  const { data: progress } = useProjectProgress({ id: project.id });

  return (
    <Screen isFixed title="Reports" subtitle={project.name} breadcrumbs={[breadcrumb]}>
      <ItemList
        ref={listRef}
        result={reports}
        columnCount={1}
        getKey={(report) => report.id}
        renderItem={(report) => (
          <ReportCard report={report} filterDescription={describeFilter(report.filter, progress)} />
        )}
        header={
          <>
            <NewReportSection
              projectId={project.id}
              filter={filter}
              filterDescription={describeFilter(filter, progress)}
              onFilterChange={onFilterChange}
            />
            <Text role="heading" aria-level={2} variant="title" className="mt-2">
              Recent reports
            </Text>
          </>
        }
        skeleton={<CardsSkeleton count={2} />}
        empty={{
          isCompact: true,
          icon: 'document',
          title: 'No reports yet',
          message: `Reports that you create stay here for ${LIMITS.reportFileDays} days. Only you can open them.`,
        }}
      />
    </Screen>
  );
}
