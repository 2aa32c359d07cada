import type { PageProps } from '@/components/layout/navigation';
import { DesignUploadScreen, type DesignUploadParams } from '@/components/pages/designs/DesignUploadScreen';

export function DesignUploadPage({ route }: PageProps<DesignUploadParams>) {
  return <DesignUploadScreen {...route.params} />;
}
