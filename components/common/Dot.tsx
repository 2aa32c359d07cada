import { View } from 'react-native';

import { type Tone, tones } from '@/constants/theme';

/** The colour key beside a legend's label. */
export function Dot({ tone, size = 8 }: { tone: Tone; size?: number }) {
  return <View className="rounded-full" style={{ width: size, height: size, backgroundColor: tones[tone].solid }} />;
}
