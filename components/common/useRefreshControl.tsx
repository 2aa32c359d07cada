import { RefreshControl } from 'react-native';

import { colors } from '@/constants/theme';
import { invalidateReads } from '@/services/api/baseApi';
import { useAppDispatch } from '@/services/redux/hooks';

export type RefreshSource = { isRefreshing?: boolean; refetch?: () => unknown };

/** Returns a scroll view's `refreshControl`. A pull repeats every read, because a screen's cards read separately. */
export function useRefreshControl({ isRefreshing = false, refetch }: RefreshSource = {}) {
  const dispatch = useAppDispatch();
  if (!refetch) return undefined;

  const refetchAll = () => {
    dispatch(invalidateReads());
    refetch();
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refetchAll}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
