import { ActivityIndicator } from 'react-native';

import { type ColorName, colors } from '@/constants/theme';

export function Spinner({ color = 'primary' }: { color?: ColorName }) {
  return <ActivityIndicator aria-label="In progress" color={colors[color]} />;
}
