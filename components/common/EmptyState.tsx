import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, tones } from '@/constants/theme';

import { type Action, Button } from './Button';
import { joinClassNames } from './classNames';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action | false;
  tone?: Tone;
  /** A smaller version, for a card or a sheet. */
  isCompact?: boolean;
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, action, tone = 'blue', isCompact, children }: EmptyStateProps) {
  return (
    <View className={joinClassNames('grow items-center justify-center gap-2 px-4', isCompact ? 'py-4' : 'py-10')}>
      <View
        className={joinClassNames(
          'mb-1 items-center justify-center rounded-full',
          isCompact ? 'h-14 w-14' : 'h-28 w-28',
        )}
        style={{ backgroundColor: tones[tone].background }}
      >
        <Icon name={icon} size={isCompact ? 28 : 52} tone={tone} />
      </View>
      <Text role="heading" aria-level={2} variant={isCompact ? 'title' : 'section'} className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && (
        <Button
          {...action}
          variant={isCompact ? 'secondary' : 'primary'}
          size={isCompact ? 'small' : undefined}
          className="mt-3"
        />
      )}
      {children}
    </View>
  );
}

export function NoResultsState({ onClearFilters }: { onClearFilters: () => void }) {
  return (
    <EmptyState icon="search" title="No results" message="Nothing matches your search or filters.">
      <Button label="Clear filters" variant="secondary" onPress={onClearFilters} className="mt-3" />
    </EmptyState>
  );
}
