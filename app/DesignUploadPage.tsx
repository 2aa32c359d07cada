import type { PageProps } from '@/components/layout/navigation';
import { DesignUploadScreen } from '@/components/pages/designs/DesignUploadScreen';
import { SiteLoader } from '@/components/pages/sites/SiteLoader';

type Params = { siteId: string; elementId?: string; outboxRef?: string };

export function DesignUploadPage({ route }: PageProps<Params>) {
  const { siteId, elementId, outboxRef } = route.params;
  return (
    <SiteLoader isForm siteId={siteId} title="Upload design">
      {(site) => <DesignUploadScreen site={site} initialElementId={elementId} outboxRef={outboxRef} />}
    </SiteLoader>
  );
}
