import { View } from 'react-native';

import Mark from '@/assets/mark.svg';
import { colors } from '@/constants/theme';

import { Text } from './Text';

/** The mark and the name. `isInverse` is for a navy background. */
export function BrandLogo({ size = 32, isInverse }: { size?: number; isInverse?: boolean }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <View style={{ borderRadius: size / 4, backgroundColor: isInverse ? colors.white : colors.primary }}>
        <Mark aria-hidden width={size} height={size} color={isInverse ? colors.primary : colors.white} />
      </View>
      <Text variant="section" color={isInverse ? 'white' : 'ink'}>
        Frontage
      </Text>
    </View>
  );
}
