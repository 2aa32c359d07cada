import type { ReactNode } from 'react';

import { LoadingScreen, type LoadingScreenProps } from '@/components/layout/LoadingScreen';
import type { SiteDetail } from '@/domain/api/sites';
import type { ReadResult } from '@/services/api/readHooks';
import { useSite } from '@/services/sites/useSite';

type SiteLoaderProps = LoadingScreenProps & {
  siteId: string;
  children: (site: SiteDetail, result: ReadResult<SiteDetail>) => ReactNode;
};

export function SiteLoader({ siteId, children, ...screenProps }: SiteLoaderProps) {
  const result = useSite(siteId);
  if (result.data) return children(result.data, result);
  return <LoadingScreen {...screenProps} result={result} />;
}
