import type { ProviderProps } from 'react-native-paper';

import type { IconName } from '@/components/common/Icon';
import { icons } from '@/components/common/icons';

/** The Material icon names that the date picker requests. */
const MATERIAL_ICONS: Partial<Record<string, IconName>> = {
  'chevron-left': 'chevronLeft',
  'chevron-right': 'chevronRight',
  'chevron-up': 'chevronUp',
  'chevron-down': 'chevronDown',
  'menu-up': 'chevronUp',
  'menu-down': 'chevronDown',
};

export const paperSettings: ProviderProps['settings'] = {
  icon({ name, size, color }) {
    const SvgIcon = icons[MATERIAL_ICONS[name] ?? 'circle'];
    return <SvgIcon aria-hidden width={size} height={size} fill={color} />;
  },
};
