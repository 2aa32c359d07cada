import type { ReactNode } from 'react';

import type { ApiError } from '@/services/api/apiError';

import { ErrorState } from './ErrorState';
import { CardsSkeleton } from './Skeleton';

export type QuerySource<Data> = { data?: Data; error?: ApiError; refetch: () => void };

type QueryViewProps<Data> = {
  result: QuerySource<Data>;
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
