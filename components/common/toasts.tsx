import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors, shadows } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VISIBILITY_TIME_MS = { success: 3000, info: 4000, error: 6000 };

type ToastCardProps = { message?: string; isVisible: boolean; icon: IconName; backgroundColor: string };

function ToastCard({ message, isVisible, icon, backgroundColor }: ToastCardProps) {
  if (!message) return null;
  return (
    <View
      role="alert"
      aria-hidden={!isVisible}
      className="mx-4 max-w-[92%] flex-row items-center gap-2.5 rounded-card px-4 py-3 wide:max-w-form"
      style={{ backgroundColor, boxShadow: shadows.floating, pointerEvents: 'none' }}
    >
      <Icon name={icon} color="white" />
      <Text variant="label" color="white" className="shrink">
        {message}
      </Text>
    </View>
  );
}

function createToastRenderer(icon: IconName, backgroundColor: string): ToastConfig[string] {
  return function renderToast({ text1, isVisible }) {
    return <ToastCard message={text1} isVisible={isVisible} icon={icon} backgroundColor={backgroundColor} />;
  };
}

const toastConfig: ToastConfig = {
  success: createToastRenderer('checkCircleFilled', colors.banner),
  info: createToastRenderer('info', colors.banner),
  error: createToastRenderer('error', colors.danger),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + 8} swipeable={false} />;
}

export function showToast(message: string, type: keyof typeof VISIBILITY_TIME_MS = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_TIME_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export type WriteOutcome = { status: 'sent' | 'queued' } | { status: 'refused'; error: { message: string } };

/** Reports the result of an outbox write. A queued write is never reported with `sentMessage`. */
export function showWriteToast(result: WriteOutcome, sentMessage: string): void {
  if (result.status === 'refused') showToast(result.error.message, 'error');
  else if (result.status === 'queued') showToast('Queued. It will send as soon as it can.', 'info');
  else showToast(sentMessage);
}
