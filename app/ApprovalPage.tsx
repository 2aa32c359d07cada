import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { approvalId: string };

export function ApprovalPage({ route }: PageProps<Params>) {
  return <Screen title="Approval" />;
}
