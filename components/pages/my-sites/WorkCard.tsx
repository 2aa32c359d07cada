import { Badge } from '@/components/common/Badge';
import { TARGET_TYPE_LABELS } from '@/domain/statuses';

import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SiteStatusBadge } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/components/layout/navigation';
import { ContactButtons } from '@/components/pages/sites/ContactButtons';
import { SiteConditionBadges } from '@/components/pages/sites/SiteConditionBadges';
import { StoreIdLine } from '@/components/pages/sites/StoreIdLine';
import { getCurrentVisitKind } from '@/domain/sites';
import { formatDistance } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import type { WorkItem } from './useWorkList';

/** Returns null when the site is not waiting, or when its status badge already says for what. */
function describeWait({ site, state, isQueued }: WorkItem): string | null {
  if (state !== 'waiting' || isQueued) return null;
  if (site.deployStatus !== 'blocked' || site.recceStatus === 'submitted') return null;
  return site.recceStatus === 'approved' ? 'Waiting for an approved design.' : 'Waiting for the recce.';
}

export function WorkCard({ item }: { item: WorkItem }) {
  const navigation = useAppNavigation();
  const { site, distanceM, isQueued } = item;
  const kind = getCurrentVisitKind(site);
  const waitReason = describeWait(item);
  return (
    <View className="grow">
      <Card className="grow" onPress={() => navigation.navigate('Site', { siteId: site.id })}>
        <View className={site.contactPhone ? 'pr-[88px]' : 'pr-11'}>
          <Text variant="title" numberOfLines={2}>
            {site.name}
          </Text>
          <StoreIdLine storeId={site.storeId} detail={site.project.client} />
        </View>
        <View className="flex-row flex-wrap items-center gap-2">
          {isQueued ? (
            <Badge label={joinDetails(TARGET_TYPE_LABELS[kind], 'Queued')} tone="blue" icon="clock" />
          ) : (
            <>
              <SiteStatusBadge site={site} kind={kind} />
              <SiteConditionBadges site={site} />
            </>
          )}
          <Text variant="caption" numberOfLines={1} className="grow text-right">
            {joinDetails(site.city, distanceM !== null && formatDistance(distanceM))}
          </Text>
        </View>
        {waitReason !== null && <Text variant="caption">{waitReason}</Text>}
        {site.rejection && !isQueued && (
          <View className="flex-row items-center gap-2 rounded-photo bg-page px-2.5 py-2">
            <Icon name="comment" size={16} color="muted" />
            <Text numberOfLines={3} className="flex-1">
              {site.rejection.comment}
            </Text>
          </View>
        )}
      </Card>
      {/* A sibling of the card, because a button must not contain other buttons. */}
      <View className="absolute right-4 top-3">
        <ContactButtons site={site} />
      </View>
    </View>
  );
}
