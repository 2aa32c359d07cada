import type { ReactNode } from 'react';

import type { ReadResult } from '@/services/api/readHooks';

import { ErrorState } from './ErrorState';
import { CardsSkeleton } from './Skeleton';

type QueryViewProps<Data> = {
  result: Pick<ReadResult<Data>, 'data' | 'error' | 'refetch'>;
  skeleton?: ReactNode;
  /** Shows the smaller error state, for a card or a sheet. */
  isCompact?: boolean;
  children?: (data: Data) => ReactNode;
};

/** Renders the data of a read, or its error, or a skeleton. */
export function QueryView<Data>({ result, skeleton = <CardsSkeleton />, isCompact, children }: QueryViewProps<Data>) {
  if (result.data !== undefined) return children?.(result.data);
  if (result.error) return <ErrorState error={result.error} onRetry={result.refetch} isCompact={isCompact} />;
  return skeleton;
}
