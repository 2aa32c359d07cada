import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinClassNames } from './classNames';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type ListRowProps = {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** A string is rendered as muted text. Must not be interactive when `onPress` is set. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true when `onPress` is set. */
  hasChevron?: boolean;
  /** Removes the horizontal padding, for a row inside a padded card. */
  isFlush?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, trailing, onPress, isDestructive, isDisabled } = props;
  const enabledTone = isDestructive ? 'red' : 'blue';
  const enabledColor = isDestructive ? 'danger' : 'ink';
  const className = joinClassNames(
    'flex-row items-center gap-3',
    props.isFlush ? 'min-h-11 rounded-photo' : 'min-h-14 px-4 py-2.5',
  );
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDisabled ? 'grey' : enabledTone} /> : leading}
      <View className="flex-1">
        <Text variant="label" color={isDisabled ? 'muted' : enabledColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {typeof trailing === 'string' ? <Text color="muted">{trailing}</Text> : trailing}
      {(props.hasChevron ?? Boolean(onPress)) && <Icon name="chevronRight" size={18} color="muted" />}
    </>
  );

  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClassNames(className, 'hover:bg-subtle active:bg-tint web:-outline-offset-2')}
    >
      {content}
    </Pressable>
  );
}
