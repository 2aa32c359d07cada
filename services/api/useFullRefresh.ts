import { useAppDispatch } from '@/services/redux/hooks';

import { baseApi, SERVER_DATA_TAG } from './baseApi';

/** Makes `result.refetch` reload every other read too, for pull to refresh on a screen whose cards read separately. */
export function useFullRefresh<Result extends { refetch: () => Promise<void> }>(result: Result): Result {
  const dispatch = useAppDispatch();

  function refetchAll(): Promise<void> {
    dispatch(baseApi.util.invalidateTags([SERVER_DATA_TAG]));
    return result.refetch();
  }

  return { ...result, refetch: refetchAll };
}
