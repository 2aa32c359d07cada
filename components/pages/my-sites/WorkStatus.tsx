import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { SiteStatusBadge } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { SiteConditionBadges } from '@/components/pages/sites/SiteConditionBadges';
import { getCurrentVisitKind } from '@/domain/sites';
import { TARGET_TYPE_LABELS } from '@/domain/statuses';
import { joinDetails } from '@/utils/formatText';

import type { WorkItem } from './useWorkList';

/** Returns null when the site is not waiting, or when its status badge already says for what. */
function describeWait({ site, state, isQueued }: WorkItem): string | null {
  if (state !== 'waiting' || isQueued) return null;
  if (site.deployStatus !== 'blocked' || site.recceStatus === 'submitted') return null;
  return site.recceStatus === 'approved' ? 'Waiting for an approved design.' : 'Waiting for the recce.';
}

export function WorkBadges({ item: { site, isQueued } }: { item: WorkItem }) {
  const kind = getCurrentVisitKind(site);
  if (isQueued) return <Badge label={joinDetails(TARGET_TYPE_LABELS[kind], 'Queued')} tone="blue" icon="clock" />;
  return (
    <>
      <SiteStatusBadge site={site} kind={kind} />
      <SiteConditionBadges site={site} />
    </>
  );
}

/** What the site is waiting for, and the approver's comment on rejected work. */
export function WorkNotes({ item }: { item: WorkItem }) {
  const { site, isQueued } = item;
  const waitReason = describeWait(item);
  return (
    <>
      {waitReason !== null && <Text variant="caption">{waitReason}</Text>}
      {site.rejection && !isQueued && (
        <View className="flex-row items-center gap-2 rounded-photo bg-page px-2.5 py-2">
          <Icon name="comment" size={16} color="muted" />
          <Text numberOfLines={3} className="flex-1">
            {site.rejection.comment}
          </Text>
        </View>
      )}
    </>
  );
}
