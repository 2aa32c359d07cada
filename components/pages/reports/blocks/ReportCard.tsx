import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { useCreateReport } from '@/components/pages/reports/useCreateReport';
import type { Tone } from '@/constants/theme';
import type { Report } from '@/domain/api/reports';
import { LIMITS } from '@/domain/limits';
import { REPORT_KIND_LABELS } from '@/domain/reports';
import { formatDateTime } from '@/utils/formatDate';
import { formatCount, formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { ReportFiles } from './ReportFiles';

type BadgeContent = { label: string; tone: Tone };

const STATUS_BADGES: Record<Report['status'], BadgeContent> = {
  queued: { label: 'Waiting', tone: 'blue' },
  running: { label: 'In progress', tone: 'navy' },
  completed: { label: 'Ready', tone: 'green' },
  failed: { label: 'Failed', tone: 'red' },
};
const EXPIRED_BADGE: BadgeContent = { label: 'Expired', tone: 'grey' };

/** Explains why a completed report has no files. */
function getExpiryReason({ status, files, isExpired }: Report): string | null {
  if (status !== 'completed' || files.length > 0) return null;
  return isExpired
    ? `Files are kept for ${LIMITS.reportFileDays} days.`
    : 'Your access has changed since this report was made.';
}

function ReportProgress({ report: { status, siteCount, processedSiteCount } }: { report: Report }) {
  if (processedSiteCount === 0) {
    return (
      <View className="flex-row items-center gap-2">
        <Spinner />
        <Text color="muted">{status === 'queued' ? 'Waiting for its turn…' : 'Collecting the sites…'}</Text>
      </View>
    );
  }
  return (
    <View className="gap-2">
      <ProgressBar progress={processedSiteCount / siteCount} accessibilityLabel="Report progress" />
      <Text variant="caption">{`${formatCount(processedSiteCount)} of ${formatQuantity(siteCount, 'site')}`}</Text>
    </View>
  );
}

function RunAgainRow({ report, reason }: { report: Report; reason: string }) {
  const { createReport, isSubmitting } = useCreateReport(report);
  return (
    <View className="flex-row items-center gap-3">
      <Text color={report.status === 'failed' ? 'danger' : 'muted'} className="flex-1">
        {reason}
      </Text>
      <Button label="Run again" variant="secondary" size="small" isLoading={isSubmitting} onPress={createReport} />
    </View>
  );
}

function ReportOutcome({ report }: { report: Report }) {
  if (report.files.length > 0) return <ReportFiles report={report} />;
  const reason = report.failureReason ?? getExpiryReason(report);
  return reason ? <RunAgainRow report={report} reason={reason} /> : <ReportProgress report={report} />;
}

export function ReportCard({ report, filterDescription }: { report: Report; filterDescription: string }) {
  const { kind, status, siteCount, createdAt } = report;
  const details = joinDetails(
    formatDateTime(createdAt),
    siteCount > 0 && formatQuantity(siteCount, 'site'),
    filterDescription,
  );

  return (
    <Card className="wide:flex-row wide:items-start">
      <View className="flex-row items-start gap-3 wide:flex-1 wide:items-center wide:pr-6">
        <View className="flex-1 gap-0.5">
          <Text variant="title">{REPORT_KIND_LABELS[kind]}</Text>
          <Text color="muted">{details}</Text>
        </View>
        <Badge {...(getExpiryReason(report) ? EXPIRED_BADGE : STATUS_BADGES[status])} />
      </View>
      <View className="min-h-11 justify-center gap-3 wide:flex-1">
        {/* The list recycles this card for other reports, and the key resets the state inside it. */}
        <ReportOutcome key={report.id} report={report} />
      </View>
    </Card>
  );
}
