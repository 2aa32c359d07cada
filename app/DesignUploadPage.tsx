import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { siteId: string; elementId?: string; outboxRef?: string };

export function DesignUploadPage({ route }: PageProps<Params>) {
  return <Screen title="Upload design" />;
}
