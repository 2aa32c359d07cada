import type { PageProps } from '@/components/layout/navigation';
import { SiteEditScreen } from '@/components/pages/sites/SiteEditScreen';
import { SiteLoader } from '@/components/pages/sites/SiteLoader';

type Params = { siteId: string; outboxRef?: string };

export function SiteEditPage({ route }: PageProps<Params>) {
  return (
    <SiteLoader isForm siteId={route.params.siteId} title="Edit site">
      {(site) => <SiteEditScreen site={site} outboxRef={route.params.outboxRef} />}
    </SiteLoader>
  );
}
