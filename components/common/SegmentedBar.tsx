import { View } from 'react-native';

import { type Tone, tones } from '@/constants/theme';
import { formatCount } from '@/utils/formatNumber';

export type BarSegment = { label: string; count: number; tone: Tone };

/** Shows each segment's share of the total. */
export function SegmentedBar({ segments, height = 8 }: { segments: readonly BarSegment[]; height?: number }) {
  const visibleSegments = segments.filter((segment) => segment.count > 0);
  const description = visibleSegments.map(({ label, count }) => `${label}: ${formatCount(count)}`).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={description || 'Nothing yet'}
      className="flex-row gap-0.5 overflow-hidden rounded-full"
      style={{ height }}
    >
      {visibleSegments.length === 0 && <View className="flex-1 bg-track" />}
      {visibleSegments.map(({ label, count, tone }) => (
        <View key={label} style={{ flex: count, minWidth: 3, backgroundColor: tones[tone].solid }} />
      ))}
    </View>
  );
}
