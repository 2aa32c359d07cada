import { UnavailableScreen } from '@/components/layout/UnavailableScreen';

export function NotFoundPage() {
  return <UnavailableScreen icon="search" title="Page not found" message="The link may be mistyped or out of date." />;
}
