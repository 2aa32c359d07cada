import { Pressable, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { joinClassNames } from './classNames';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

type Appearance = { className: string; color: ColorName };

const VARIANTS = {
  primary: { className: 'border-primary bg-primary hover:opacity-90', color: 'white' },
  secondary: { className: 'border-primary/30 bg-card hover:bg-tint', color: 'primary' },
  ghost: { className: 'border-transparent hover:bg-tint', color: 'accent' },
  danger: { className: 'border-danger/30 bg-card hover:bg-red-background', color: 'danger' },
  destructive: { className: 'border-danger bg-danger hover:opacity-90', color: 'white' },
} satisfies Record<string, Appearance>;

const DISABLED_APPEARANCE: Appearance = { className: 'border-track bg-track', color: 'muted' };

/** Something the user can do, rendered as a button, a floating button or a menu row. */
export type Action = {
  label: string;
  icon?: IconName;
  onPress: () => void;
  /** Disables the action and is displayed with it. */
  disabledReason?: string | null;
  isDestructive?: boolean;
};

export type ButtonProps = Omit<Action, 'isDestructive'> & {
  variant?: keyof typeof VARIANTS;
  /** Defaults to `large` on a phone and `small` in the wide layout. */
  size?: 'large' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function Button(props: ButtonProps) {
  const { label, icon, onPress, variant = 'primary', size, isLoading = false, disabledReason, className } = props;
  const isWide = useIsWide();
  const isSmall = size ? size === 'small' : isWide;
  const isDisabled = Boolean(props.isDisabled || disabledReason);
  const appearance = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant];

  return (
    <View className={joinClassNames('gap-1.5', className)}>
      <Pressable
        role="button"
        aria-label={props.accessibilityLabel ?? label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isDisabled || isLoading}
        onPress={() => onPress()}
        className={joinClassNames(
          'flex-row items-center justify-center gap-2 rounded-card border px-4 py-1 active:opacity-70',
          isSmall ? 'min-h-11' : 'min-h-[52px]',
          appearance.className,
        )}
      >
        {isLoading && <Spinner color={appearance.color} />}
        {icon && !isLoading && <Icon name={icon} color={appearance.color} />}
        <Text variant={isSmall ? 'label' : 'title'} color={appearance.color} className="shrink text-center">
          {label}
        </Text>
      </Pressable>
      {disabledReason ? (
        <Text variant="caption" className="text-center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}
