import { View } from 'react-native';

import { shadows } from '@/constants/theme';

import { type Action, Button } from './Button';
import { showToast } from './toasts';

/** Has no room for a caption, so a press on a blocked action shows `disabledReason` as a toast. */
export function FloatingButton({ label, icon, onPress, disabledReason }: Action) {
  return (
    <View className="rounded-card" style={{ boxShadow: shadows.floating }}>
      <Button label={label} icon={icon} onPress={disabledReason ? () => showToast(disabledReason, 'info') : onPress} />
    </View>
  );
}
