import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { colors, type Tone, tones } from '@/constants/theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
};

export function ProgressBar({ progress, accessibilityLabel, tone = 'navy' }: ProgressBarProps) {
  const clampedProgress = Math.min(Math.max(progress || 0, 0), 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedProgress * 100)}
    >
      <Bar
        progress={clampedProgress}
        animated={false}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={tones[tone].solid}
        unfilledColor={colors.track}
      />
    </View>
  );
}
