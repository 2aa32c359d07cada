import type { PageProps } from '@/components/layout/navigation';
import { VendorsScreen, type VendorsScreenProps } from '@/components/pages/vendors/VendorsScreen';

export function VendorsPage({ route }: PageProps<VendorsScreenProps | undefined>) {
  return <VendorsScreen {...route.params} />;
}
