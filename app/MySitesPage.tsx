import type { PageProps } from '@/components/layout/navigation';
import { MySitesScreen, type MySitesParams } from '@/components/pages/my-sites/MySitesScreen';

export function MySitesPage({ route }: PageProps<MySitesParams | undefined>) {
  return <MySitesScreen {...route.params} />;
}
