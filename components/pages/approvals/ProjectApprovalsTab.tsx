import { ApprovalInbox } from './ApprovalInbox';

export function ProjectApprovalsTab({ projectId }: { projectId: string }) {
  return <ApprovalInbox fixedFilter={{ projectId }} />;
}
