import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { CheckboxMark } from '@/components/common/ChoiceRows';
import { SiteStatusBadge } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { AssigneeLabel } from '@/components/pages/sites/AssigneeLabel';
import { SiteConditionBadges } from '@/components/pages/sites/SiteConditionBadges';
import { StoreIdLine } from '@/components/pages/sites/StoreIdLine';
import type { Site } from '@/domain/api/sites';

type SiteCardProps = {
  site: Site;
  isSelecting: boolean;
  isSelected: boolean;
  onPress: () => void;
  onLongPress?: () => void;
};

export function SiteCard({ site, isSelecting, isSelected, onPress, onLongPress }: SiteCardProps) {
  const selectionLabel = `${isSelected ? 'Deselect' : 'Select'} ${site.name}, ${site.storeId}`;
  return (
    <Card
      className="grow"
      isSelected={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      accessibilityLabel={isSelecting ? selectionLabel : undefined}
    >
      <View className="gap-0.5">
        <View className="flex-row items-center gap-3">
          <Text variant="title" numberOfLines={2} className="flex-1">
            {site.name}
          </Text>
          {isSelecting && <CheckboxMark isChecked={isSelected} />}
        </View>
        <View className="flex-row items-center justify-between gap-3">
          <StoreIdLine storeId={site.storeId} detail={site.city} />
          <View className="max-w-[45%]">
            <AssigneeLabel name={site.assigneeName} variant="caption" />
          </View>
        </View>
        <View className="mt-1.5 flex-row flex-wrap gap-2">
          <SiteStatusBadge site={site} kind="recce" />
          <SiteStatusBadge site={site} kind="deploy" />
          <SiteConditionBadges site={site} />
        </View>
      </View>
    </Card>
  );
}
