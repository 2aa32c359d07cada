import type { PageProps } from '@/components/layout/navigation';
import { ScanScreen } from '@/components/pages/scan/ScanScreen';

export function ScanPage({ route }: PageProps<{ projectId?: string } | undefined>) {
  return <ScanScreen {...route.params} />;
}
