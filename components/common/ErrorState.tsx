import { type ApiError, isAccessError, isConnectionError } from '@/services/api/apiError';

import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: ApiError; onRetry: () => void; isCompact?: boolean };

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const action = { label: 'Retry', icon: 'refresh', onPress: onRetry } as const;
  const stateProps = { message: error.message, isCompact };

  if (isAccessError(error)) return <EmptyState {...stateProps} icon="lock" tone="grey" title="Not available" />;
  if (isConnectionError(error)) {
    return <EmptyState {...stateProps} icon="offline" tone="grey" title="You’re offline" action={action} />;
  }
  return <EmptyState {...stateProps} icon="error" tone="red" title="Couldn’t load this" action={action} />;
}
