import { View } from 'react-native';

import { type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'blue', size = 36 }: IconTileProps) {
  return (
    <View
      className="items-center justify-center rounded-photo"
      style={{ width: size, height: size, backgroundColor: tones[tone].background }}
    >
      <Icon name={icon} tone={tone} size={size > 40 ? 24 : 20} />
    </View>
  );
}
