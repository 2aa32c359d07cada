import { Screen } from '@/components/layout/Screen';

export function VendorsPage() {
  return <Screen title="Vendors" />;
}
