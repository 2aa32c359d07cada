import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { REPORT_KINDS } from '@/components/pages/reports/reportKinds';
import { useCreateReport } from '@/components/pages/reports/useCreateReport';
import type { Report } from '@/domain/api/reports';
import { EMPTY_REPORT_MESSAGES, REPORT_KIND_LABELS } from '@/domain/reports';
import { formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

type ReportKindCardProps = Pick<Report, 'projectId' | 'kind' | 'filter'> & {
  /** Undefined until the count has loaded. */
  siteCount: number | undefined;
  className?: string;
};

export function ReportKindCard({ siteCount, className, ...request }: ReportKindCardProps) {
  const { createReport, isSubmitting } = useCreateReport(request);
  const { icon, tone, fileType, description } = REPORT_KINDS[request.kind];
  const label = REPORT_KIND_LABELS[request.kind];
  const isEmpty = siteCount === 0;

  return (
    <Card className={className}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={isEmpty ? 'grey' : tone} size={44} />
        <View className="flex-1">
          <Text variant="title">{label}</Text>
          <Text variant="caption">
            {joinDetails(fileType, siteCount !== undefined && formatQuantity(siteCount, 'site'))}
          </Text>
        </View>
        <Button
          label="Create"
          accessibilityLabel={`Create ${label.toLowerCase()}`}
          size="small"
          isDisabled={isEmpty}
          isLoading={isSubmitting}
          onPress={createReport}
        />
      </View>
      <Text color="muted">{isEmpty ? EMPTY_REPORT_MESSAGES[request.kind] : description}</Text>
    </Card>
  );
}
