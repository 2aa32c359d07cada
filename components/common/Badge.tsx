import { View } from 'react-native';

import { type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'grey', icon }: BadgeProps) {
  // The outer row keeps the badge at its content width inside a column.
  return (
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-badge px-2 py-1"
        style={{ backgroundColor: tones[tone].background }}
      >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="caption" weight="medium" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
