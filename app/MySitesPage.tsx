import { Screen } from '@/components/layout/Screen';

export function MySitesPage() {
  return <Screen title="My sites" />;
}
