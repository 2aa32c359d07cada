import type { ListResult } from '@/services/api/readHooks';

import { TextLink } from './TextLink';

type NextPageLinkProps = { label: string; result: ListResult<unknown>; className?: string };

/** Loads more of a list that is not virtualised. Renders nothing on the last page. */
export function NextPageLink({ result, ...linkProps }: NextPageLinkProps) {
  if (!result.hasNextPage) return null;
  return <TextLink {...linkProps} isDisabled={result.isFetchingNextPage} onPress={result.fetchNextPage} />;
}
