import { Pressable, View } from 'react-native';

import { type ColorName, shadows } from '@/constants/theme';

import { joinClassNames } from './classNames';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { className: 'h-11 w-11', color: 'ink', iconSize: 24 },
  tile: { className: 'h-9 w-9 rounded-photo bg-tile', color: 'accent', iconSize: 20 },
  raised: { className: 'h-11 w-11 rounded-card bg-card', color: 'ink', iconSize: 20 },
} as const;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  iconSize?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  className?: string;
};

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'plain', color, iconSize, badgeCount = 0, isDisabled, className } = props;
  const defaults = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClassNames(
        'h-11 w-11 items-center justify-center rounded-card hover:bg-primary/5 active:opacity-60 web:-outline-offset-2',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <View
        className={joinClassNames('items-center justify-center', defaults.className)}
        style={variant === 'raised' ? { boxShadow: shadows.raised } : undefined}
      >
        <Icon name={icon} size={iconSize ?? defaults.iconSize} color={color ?? defaults.color} />
      </View>
      {badgeCount > 0 && (
        <View className="absolute right-0.5 top-0.5">
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Pressable>
  );
}
