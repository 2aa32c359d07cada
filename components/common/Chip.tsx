import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { joinClassNames } from './classNames';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { getSpaceKeyProps } from './keyboardActivation';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** `radio` is one choice of several, and `checkbox` is a toggle. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  dotTone?: Tone;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
};

export function Chip(props: ChipProps) {
  const { label, onPress, role = 'button', isSelected = false, dotTone, trailingIcon } = props;
  const color = isSelected ? 'white' : 'ink';
  const choiceProps = role === 'button' ? {} : { 'aria-checked': isSelected, ...getSpaceKeyProps(onPress) };

  return (
    <Pressable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      onPress={() => onPress()}
      {...choiceProps}
      className="min-h-11 max-w-72 justify-center rounded-full hover:opacity-80 active:opacity-60 web:-outline-offset-2"
    >
      <View
        className={joinClassNames(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-input bg-card',
        )}
      >
        {dotTone && (
          <View className="rounded-full bg-card p-px">
            <Dot tone={dotTone} />
          </View>
        )}
        <Text color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}

/** Scrolls horizontally to the screen's edges on a phone, and wraps in the wide layout. */
export function ChipRow({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  if (isWide) return <View className="shrink flex-row flex-wrap items-center gap-x-2">{children}</View>;
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
