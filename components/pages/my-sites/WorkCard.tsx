import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { ContactButtons } from '@/components/pages/sites/ContactButtons';
import { StoreIdLine } from '@/components/pages/sites/StoreIdLine';
import { formatDistance } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import type { WorkItem } from './useWorkList';
import { WorkBadges, WorkNotes } from './WorkStatus';

export function WorkCard({ item, onPress }: { item: WorkItem; onPress: () => void }) {
  const { site, distanceM } = item;
  return (
    <View className="grow">
      <Card className="grow" onPress={onPress}>
        <View className={site.contactPhone ? 'pr-[88px]' : 'pr-11'}>
          <Text variant="title" numberOfLines={2}>
            {site.name}
          </Text>
          <StoreIdLine storeId={site.storeId} detail={site.project.client} />
        </View>
        <View className="flex-row flex-wrap items-center gap-2">
          <WorkBadges item={item} />
          <Text variant="caption" numberOfLines={1} className="grow text-right">
            {joinDetails(site.city, distanceM !== null && formatDistance(distanceM))}
          </Text>
        </View>
        <WorkNotes item={item} />
      </Card>
      {/* A sibling of the card, because a button must not contain other buttons. */}
      <View className="absolute right-4 top-3">
        <ContactButtons site={site} />
      </View>
    </View>
  );
}
