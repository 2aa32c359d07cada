import { View } from 'react-native';

import { type ApiError, isAccessError, isConnectionError } from '@/services/api/apiError';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

function getAppearance(error: ApiError) {
  if (isAccessError(error)) return { icon: 'lock', tone: 'grey', title: 'Not available' } as const;
  if (isConnectionError(error)) return { icon: 'offline', tone: 'grey', title: 'You’re offline' } as const;
  return { icon: 'error', tone: 'red', title: 'Couldn’t load this' } as const;
}

/** `isCompact` renders one row, for a card or a sheet. */
type ErrorStateProps = { error: ApiError; onRetry: () => void; isCompact?: boolean };

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { icon, tone, title } = getAppearance(error);
  const action = !isAccessError(error) && { label: 'Retry', onPress: onRetry };

  if (!isCompact) {
    return (
      <EmptyState
        icon={icon}
        tone={tone}
        title={title}
        message={error.message}
        action={action && { ...action, icon: 'refresh' }}
      />
    );
  }
  return (
    <View className="rounded-card bg-subtle">
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={error.message}
        trailing={action && <Button {...action} variant="secondary" size="small" />}
      />
    </View>
  );
}
