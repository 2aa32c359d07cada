import { Pressable } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { joinClassNames } from './classNames';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type TextLinkProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

/** Occupies one line of text in the layout; negative margins extend its touch target to 44 px. */
export function TextLink({ label, onPress, icon, isDisabled, accessibilityLabel, className, ...props }: TextLinkProps) {
  const color = isDisabled ? 'muted' : (props.color ?? 'accent');
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClassNames(
        '-my-3 min-h-11 min-w-11 flex-row items-center gap-1 rounded-badge active:opacity-60',
        className,
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} className="shrink web:hover:underline">
        {label}
      </Text>
    </Pressable>
  );
}
