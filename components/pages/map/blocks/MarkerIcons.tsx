import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { STATUS_TONES } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { getRingDiameter, PIN_HEIGHT, PIN_WIDTH } from '@/components/pages/map/markerShapes';
import { MAP_STATUSES, type SiteGroup } from '@/components/pages/map/siteGroups';
import { colors, shadows, tones } from '@/constants/theme';
import type { DeployStatus } from '@/domain/statuses';
import { formatDecimal } from '@/utils/formatNumber';

const PIN_PATH = 'M13 30.5C8 26 1 20.5 1 13a12 12 0 0 1 24 0c0 7.5-7 13-12 17.5Z';
const RING_WIDTH = 5;

function getStatusColor(status: DeployStatus): string {
  return tones[STATUS_TONES[status]].solid;
}

/** "64", "1.2k", "26k" */
function formatShortCount(count: number): string {
  return count < 1000 ? String(count) : `${formatDecimal(count / 1000, count < 10_000 ? 1 : 0)}k`;
}

/** Divides a ring among the statuses. `start` and `length` are fractions of its circumference. */
function getRingSegments({ counts, siteCount }: SiteGroup) {
  const segments = [];
  let start = 0;
  for (const status of MAP_STATUSES) {
    const length = (counts[status] ?? 0) / siteCount;
    if (length > 0) segments.push({ status, start, length });
    start += length;
  }
  return segments;
}

export const PinIcon = memo(function PinIcon({ status }: { status: DeployStatus }) {
  return (
    <View className="flex-1 items-center justify-center">
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
        <Path d={PIN_PATH} fill={getStatusColor(status)} stroke={colors.white} strokeWidth={1} />
        <Circle cx={13} cy={13} r={4} fill={colors.white} />
      </Svg>
    </View>
  );
});

export const ClusterIcon = memo(function ClusterIcon({ group }: { group: SiteGroup }) {
  const diameter = getRingDiameter(group.siteCount);
  const center = diameter / 2;
  const radius = center - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;

  return (
    <View className="flex-1 items-center justify-center">
      <View
        className="items-center justify-center rounded-full bg-card"
        style={{ width: diameter, height: diameter, boxShadow: shadows.raised }}
      >
        <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
          {getRingSegments(group).map(({ status, start, length }) => (
            <Circle
              key={status}
              cx={center}
              cy={center}
              r={radius}
              fill="none"
              stroke={getStatusColor(status)}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[length * circumference, circumference]}
              transform={`rotate(${start * 360 - 90} ${center} ${center})`}
            />
          ))}
        </Svg>
        <Text variant="label" maxFontSizeMultiplier={1.15} numberOfLines={1}>
          {formatShortCount(group.siteCount)}
        </Text>
      </View>
    </View>
  );
});

export function OwnLocationIcon() {
  return (
    <View className="flex-1 items-center justify-center rounded-full bg-accent/15">
      <View
        className="h-[18px] w-[18px] rounded-full border-[3px] border-white bg-accent"
        style={{ boxShadow: shadows.raised }}
      />
    </View>
  );
}
