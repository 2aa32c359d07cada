import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Dot } from '@/components/common/Dot';
import { NextPageLink } from '@/components/common/NextPageLink';
import { QueryView } from '@/components/common/QueryView';
import { RowsSkeleton } from '@/components/common/Skeleton';
import { STATUS_TONES } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import type { Tone } from '@/constants/theme';
import type { AuditEntry } from '@/domain/api/audit';
import { AUDIT_ACTION_LABELS } from '@/domain/auditActions';
import { useSiteTimeline } from '@/services/api/audit';
import { formatAuditDetails } from '@/utils/formatAudit';
import { formatDateTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

const PAGE_SIZE = 8;

/** The action's label implies the statuses, and the Costs card has the description. */
const OMITTED_FIELDS = ['status', 'recceStatus', 'deployStatus', 'isCancelled', 'description'];
const UNLABELLED_FIELDS = ['amount', 'category', 'outcome', 'elementType', 'comment'];

function getEntryTone({ newValues }: AuditEntry): Tone {
  if (newValues?.outcome) return 'amber';
  const status = newValues?.recceStatus ?? newValues?.deployStatus ?? newValues?.status;
  return status ? STATUS_TONES[status] : 'grey';
}

/** For example "₹15,500 · Material" or "City: Pune". */
function describeEntry(entry: AuditEntry): string {
  if (entry.action === 'site.create') return '';
  const details = formatAuditDetails(entry).filter(({ field }) => !OMITTED_FIELDS.includes(field));
  return joinDetails(
    ...details.map(({ field, label, text }) => (UNLABELLED_FIELDS.includes(field) ? text : `${label}: ${text}`)),
  );
}

function TimelineEntry({ entry, isLast }: { entry: AuditEntry; isLast: boolean }) {
  const description = describeEntry(entry);
  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-1 pt-[5px]">
        <Dot tone={getEntryTone(entry)} size={10} />
        {!isLast && <View className="w-0.5 flex-1 rounded-full bg-divider" />}
      </View>
      <View className={isLast ? 'flex-1' : 'flex-1 pb-3'}>
        <Text variant="label">{AUDIT_ACTION_LABELS[entry.action]}</Text>
        {description ? (
          <Text variant="caption" color="ink">
            {description}
          </Text>
        ) : null}
        <Text variant="caption">{joinDetails(entry.userName, formatDateTime(entry.at))}</Text>
      </View>
    </View>
  );
}

export function TimelineCard({ siteId }: { siteId: string }) {
  const timeline = useSiteTimeline({ id: siteId, query: { limit: PAGE_SIZE } });
  return (
    <Card title="Timeline">
      <QueryView result={timeline} skeleton={<RowsSkeleton count={3} />} isCompact>
        {(entries) => (
          <View>
            {entries.map((entry, index) => (
              <TimelineEntry key={entry.id} entry={entry} isLast={index === entries.length - 1} />
            ))}
          </View>
        )}
      </QueryView>
      <NextPageLink label="Show earlier events" result={timeline} />
    </Card>
  );
}
