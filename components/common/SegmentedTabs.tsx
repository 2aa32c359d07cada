import { Pressable, View } from 'react-native';

import { joinClassNames } from './classNames';
import { CountBadge } from './CountBadge';
import { getSpaceKeyProps } from './keyboardActivation';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

export type SegmentedTab<Value extends string> = { value: Value; label: string; badgeCount?: number };

type SegmentedTabsProps<Value extends string> = {
  tabs: readonly SegmentedTab<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
  /** Defaults to false on a phone, where the tabs share their parent's width, and to true in the wide layout. */
  isContentWidth?: boolean;
};

export function SegmentedTabs<Value extends string>(props: SegmentedTabsProps<Value>) {
  const isWide = useIsWide();
  const { tabs, value, onChange, accessibilityLabel, isContentWidth = isWide } = props;
  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      className={joinClassNames('flex-row rounded-[10px] bg-track px-[3px]', isContentWidth && 'self-start')}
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
            // Unlike CSS, Yoga widens a content-sized row to all the available space when a child grows.
            className={joinClassNames(
              'min-w-14 shrink rounded-[10px] py-[3px] active:opacity-70 wide:min-w-28',
              !isContentWidth && 'grow',
            )}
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
