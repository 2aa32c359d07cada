import type { PageProps } from '@/components/layout/navigation';
import { SiteCreateScreen, type SiteCreateParams } from '@/components/pages/sites/SiteCreateScreen';

export function SiteCreatePage({ route }: PageProps<SiteCreateParams>) {
  return <SiteCreateScreen {...route.params} />;
}
