import { ActivityIndicator } from 'react-native';

import { type ColorName, colors } from '@/constants/theme';

type SpinnerProps = { color?: ColorName; size?: 'small' | 'large' };

export function Spinner({ color = 'primary', size = 'small' }: SpinnerProps) {
  return <ActivityIndicator aria-label="In progress" color={colors[color]} size={size} />;
}
