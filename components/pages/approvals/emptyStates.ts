import type { EmptyStateProps } from '@/components/common/EmptyState';

const NOTHING_PENDING: EmptyStateProps = {
  icon: 'checkCircle',
  tone: 'green',
  title: 'All caught up',
  message: 'New submissions appear here, oldest first.',
};

const NOTHING_DECIDED: EmptyStateProps = {
  icon: 'history',
  title: 'No decisions yet',
  message: 'Approved and rejected submissions are kept here.',
};
const PROJECT_CLOSED: EmptyStateProps = {
  icon: 'lock',
  tone: 'grey',
  title: 'This project is closed',
  message: 'Any approvals that were waiting return when it is reopened.',
};

export function getEmptyState({
  isPending,
  isProjectClosed,
}: {
  isPending: boolean;
  isProjectClosed?: boolean;
}): EmptyStateProps {
  if (!isPending) return NOTHING_DECIDED;
  return isProjectClosed ? PROJECT_CLOSED : NOTHING_PENDING;
}
