import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Dot } from '@/components/common/Dot';
import { QueryView } from '@/components/common/QueryView';
import { RowsSkeleton } from '@/components/common/Skeleton';
import { STATUS_TONES } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import type { Tone } from '@/constants/theme';
import type { AuditEntry } from '@/domain/api/audit';
import { AUDIT_ACTION_LABELS } from '@/domain/auditActions';
import { useSiteTimeline } from '@/services/api/audit';
import { formatAuditDetails } from '@/utils/formatAudit';
import { formatDateTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

const PAGE_SIZE = 8;

/** The label of an entry's action already states these. */
const IMPLIED_FIELDS = ['status', 'recceStatus', 'deployStatus', 'isCancelled'];

function getEntryTone({ newValues }: AuditEntry): Tone {
  if (newValues?.outcome) return 'amber';
  const status = newValues?.recceStatus ?? newValues?.deployStatus ?? newValues?.status;
  return status ? STATUS_TONES[status] : 'grey';
}

function TimelineEntry({ entry, isLast }: { entry: AuditEntry; isLast: boolean }) {
  const details = entry.action === 'site.create' ? [] : formatAuditDetails(entry);
  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-1 pt-[5px]">
        <Dot tone={getEntryTone(entry)} size={10} />
        {!isLast && <View className="w-0.5 flex-1 rounded-full bg-divider" />}
      </View>
      <View className={isLast ? 'flex-1' : 'flex-1 pb-3'}>
        <Text variant="label">{AUDIT_ACTION_LABELS[entry.action]}</Text>
        {details
          .filter(({ field }) => !IMPLIED_FIELDS.includes(field))
          .map(({ field, label, text }) => (
            <Text key={field} variant="caption" color="ink">
              {label}: {text}
            </Text>
          ))}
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
      {timeline.hasNextPage && (
        <TextLink
          label="Show earlier events"
          isDisabled={timeline.isFetchingNextPage}
          onPress={timeline.fetchNextPage}
        />
      )}
    </Card>
  );
}
