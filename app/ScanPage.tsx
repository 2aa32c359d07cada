import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { projectId?: string } | undefined;

export function ScanPage({ route }: PageProps<Params>) {
  return <Screen title="Scan store ID" />;
}
