import { ApprovalsScreen } from '@/components/pages/approvals/ApprovalsScreen';

export function ApprovalsPage() {
  return <ApprovalsScreen />;
}
