import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { shadows } from '@/constants/theme';

import { joinClassNames } from './classNames';
import { Text } from './Text';

type CardProps = {
  title?: string;
  /** Displayed opposite the title. A string is rendered as muted text. */
  accessory?: ReactNode;
  /** Removes the padding and the gap, for rows and tables that reach the card's edges. */
  isFlush?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  children?: ReactNode;
};

const CARD_STYLE = { boxShadow: shadows.card };

export function Card(props: CardProps) {
  const { title, accessory, isFlush, isSelected, onPress, onLongPress, accessibilityLabel, children } = props;
  const className = joinClassNames(
    'rounded-card',
    isSelected ? 'bg-tile' : 'bg-card',
    isFlush ? 'overflow-hidden' : 'gap-3 p-4',
    props.className,
  );
  const header = title ? (
    <View className={joinClassNames('flex-row items-center justify-between gap-3', isFlush && 'px-4 pb-2 pt-4')}>
      <Text role="heading" aria-level={2} variant="title" className="shrink">
        {title}
      </Text>
      {typeof accessory === 'string' ? <Text color="muted">{accessory}</Text> : accessory}
    </View>
  ) : null;

  if (!onPress) {
    return (
      <View className={className} style={CARD_STYLE}>
        {header}
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={joinClassNames(className, 'active:bg-tint', !isSelected && 'hover:bg-subtle')}
      style={CARD_STYLE}
    >
      {header}
      {children}
    </Pressable>
  );
}
