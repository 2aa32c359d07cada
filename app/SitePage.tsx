import type { PageProps } from '@/components/layout/navigation';
import { SiteScreen, type SiteParams } from '@/components/pages/sites/SiteScreen';

export function SitePage({ route }: PageProps<SiteParams>) {
  return <SiteScreen {...route.params} />;
}
