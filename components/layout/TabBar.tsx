import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { CountBadge } from '@/components/common/CountBadge';
import { Icon } from '@/components/common/Icon';
import { getSpaceKeyProps } from '@/components/common/keyboardActivation';
import { Text } from '@/components/common/Text';
import { useIsWide } from '@/components/common/useIsWide';

import { isTabName, SECTIONS, type TabName } from './routes';
import { useSectionBadges } from './useSectionBadges';

type TabProps = { name: TabName; isSelected: boolean; badgeCount?: number; onPress: () => void };

function Tab({ name, isSelected, badgeCount = 0, onPress }: TabProps) {
  const { label, icon, selectedIcon } = SECTIONS[name];
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      onPress={onPress}
      {...getSpaceKeyProps(onPress)}
      className="min-h-[58px] max-w-40 flex-1 items-center justify-center gap-0.5 active:opacity-60 web:-outline-offset-2"
    >
      <View>
        <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
        <View className="absolute -top-1.5 left-4 w-10 items-start">
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text variant="caption" weight={isSelected ? 'medium' : 'regular'} color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isWide = useIsWide();
  const badges = useSectionBadges();
  if (isWide) return null;

  return (
    <View role="navigation" className="border-t border-divider bg-subtle" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="flex-row justify-center px-2">
        {state.routes.map(
          ({ key, name, params }, index) =>
            isTabName(name) && (
              <Tab
                key={key}
                name={name}
                isSelected={index === state.index}
                badgeCount={badges[name]}
                onPress={() => navigation.navigate(name, params)}
              />
            ),
        )}
      </View>
    </View>
  );
}
