import { EmptyState, type EmptyStateProps } from '@/components/common/EmptyState';

import { useAppNavigation } from './navigation';
import { Screen } from './Screen';

/** Displayed in place of a page that does not exist or that the member may not open. */
export function UnavailableScreen(props: Pick<EmptyStateProps, 'icon' | 'title' | 'message'>) {
  const navigation = useAppNavigation();
  const action = { label: 'Go to Projects', onPress: () => navigation.popTo('Tabs', { screen: 'Projects' }) };
  return (
    <Screen title="Not available">
      <EmptyState {...props} tone="grey" action={action} />
    </Screen>
  );
}
