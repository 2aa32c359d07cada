import { Pressable, View } from 'react-native';

import { joinClassNames } from './classNames';
import { CountBadge } from './CountBadge';
import { getSpaceKeyProps } from './keyboardActivation';
import { Text } from './Text';

export type SegmentedTab<Value extends string> = { value: Value; label: string; badgeCount?: number };

type SegmentedTabsProps<Value extends string> = {
  tabs: readonly SegmentedTab<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
  className?: string;
};

export function SegmentedTabs<Value extends string>(props: SegmentedTabsProps<Value>) {
  const { tabs, value, onChange, accessibilityLabel, className } = props;
  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      className={joinClassNames('flex-row rounded-[10px] bg-track px-[3px] wide:self-start', className)}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        const selectTab = () => onChange(tab.value);
        return (
          <Pressable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            aria-label={tab.badgeCount ? `${tab.label}, ${tab.badgeCount}` : tab.label}
            onPress={selectTab}
            {...getSpaceKeyProps(selectTab)}
            className="min-w-14 shrink grow rounded-[10px] py-[3px] active:opacity-70 wide:min-w-28"
          >
            <View
              className={joinClassNames(
                'min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-[7px] px-2 wide:px-4',
                isSelected ? 'bg-card' : 'bg-track',
              )}
            >
              <Text
                weight={isSelected ? 'medium' : 'regular'}
                color={isSelected ? 'primary' : 'ink'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                className="shrink"
              >
                {tab.label}
              </Text>
              <CountBadge count={tab.badgeCount ?? 0} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
