import { Screen } from '@/components/layout/Screen';

export function ApprovalsPage() {
  return <Screen title="Approvals" />;
}
