import type { PageProps } from '@/components/layout/navigation';
import { ApprovalScreen } from '@/components/pages/approvals/ApprovalScreen';
import type { ApprovalParams } from '@/components/pages/approvals/useApprovalParams';

export function ApprovalPage({ route }: PageProps<ApprovalParams & { approvalId: string }>) {
  return <ApprovalScreen approvalId={route.params.approvalId} />;
}
