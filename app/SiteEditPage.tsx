import type { PageProps } from '@/components/layout/navigation';
import { SiteEditScreen, type SiteEditParams } from '@/components/pages/sites/SiteEditScreen';

export function SiteEditPage({ route }: PageProps<SiteEditParams>) {
  return <SiteEditScreen {...route.params} />;
}
