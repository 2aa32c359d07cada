import { Notice } from '@/components/common/Notice';
import { useDevice } from '@/services/device/context';

type PermissionNoticeProps = { title: string; purpose: string; permissionName: string };

export function PermissionNotice({ title, purpose, permissionName }: PermissionNoticeProps) {
  const { openSettings } = useDevice().links;
  const instruction = openSettings
    ? `Allow ${permissionName} for Frontage in Settings.`
    : `Allow ${permissionName} in your browser’s site settings.`;
  const action = openSettings
    ? ({ label: 'Open settings', icon: 'settings', onPress: openSettings } as const)
    : undefined;
  return <Notice tone="amber" title={title} message={`${purpose} ${instruction}`} action={action} />;
}
