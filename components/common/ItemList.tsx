import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

import { layout } from '@/constants/theme';
import type { ListResult } from '@/services/api/readHooks';

import { CoveredScreenPause } from './CoveredScreenPause';
import { Divider } from './Divider';
import { EmptyState, type EmptyStateProps, NoResultsState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { CardsSkeleton, RowsSkeleton } from './Skeleton';
import { Spinner } from './Spinner';
import { useLayoutWidth } from './useLayoutWidth';
import { useRefreshControl } from './useRefreshControl';

// Each card is padded by half the gap, so that columns get the same gap as rows.
const CARD_INSET = layout.cardGap / 2;
const CARD_CELL_STYLE = { flexGrow: 1, paddingHorizontal: CARD_INSET, paddingBottom: layout.cardGap };
const CARD_LIST_STYLE = {
  flexGrow: 1,
  paddingHorizontal: layout.pagePadding - CARD_INSET,
  paddingBottom: layout.floatingButtonClearance,
};
const ROW_LIST_STYLE = { flexGrow: 1 };
const MIN_TWO_COLUMN_WIDTH = 720;

// A recycled cell keeps its position in the DOM, so Tab would leave the list after the first screenful of rows.
export const RECYCLING_PROPS = Platform.select({
  web: { getItemType: (_item: unknown, index: number) => index, maxItemsInRecyclePool: 0 },
});

export type ItemSource<Item> = {
  /** A list hook's result, or `{ data }` for a local array. */
  result: Partial<Omit<ListResult<Item>, 'data'>> & { data: readonly Item[] | undefined };
  getKey: (item: Item) => string;
  empty: EmptyStateProps;
  /** Set while a search or a filter is active. An empty list then shows "No results" instead of `empty`. */
  onClearFilters?: () => void;
  /** A change scrolls the list to its start. */
  resetKey?: string;
};

type ItemListProps<Item> = ItemSource<Item> & {
  renderItem: (item: Item, index: number) => ReactElement;
  /** `cards` is for the page background. `rows` draws dividers, for a flush card. */
  variant?: 'cards' | 'rows';
  /** Defaults to two for cards in a list that is wide enough, and to one otherwise. */
  columnCount?: number;
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  ref?: RefObject<FlashListRef<Item> | null>;
};

function ListPlaceholder<Item>({ result, empty, onClearFilters, variant, skeleton }: Omit<ItemListProps<Item>, 'ref'>) {
  if (result.error) return <ErrorState error={result.error} onRetry={() => result.refetch?.()} />;
  if (!result.data) return skeleton ?? (variant === 'rows' ? <RowsSkeleton /> : <CardsSkeleton />);
  return onClearFilters ? <NoResultsState onClearFilters={onClearFilters} /> : <EmptyState {...empty} />;
}

function NextPageStatus<Item>({ result }: Pick<ItemSource<Item>, 'result'>) {
  const { error, hasNextPage, isFetchingNextPage, fetchNextPage } = result;
  if (!hasNextPage || !fetchNextPage) return null;
  return (
    <View className="min-h-14 justify-center p-2">
      {error ? (
        <Notice tone="grey" message={error.message} action={{ label: 'Retry', onPress: fetchNextPage }} />
      ) : null}
      {isFetchingNextPage && <Spinner />}
    </View>
  );
}

/** A virtualised list with its loading, error, empty and paging states. It fills its parent's height. */
export function ItemList<Item>({ ref, ...props }: ItemListProps<Item>) {
  const { result, getKey, renderItem, variant = 'cards', header, footer } = props;
  const hasCards = variant === 'cards';
  const { width, onLayout } = useLayoutWidth(0);
  const refreshControl = useRefreshControl(result);
  const columnCount = props.columnCount ?? (hasCards && width >= MIN_TWO_COLUMN_WIDTH ? 2 : 1);
  const cellStyle = hasCards ? CARD_CELL_STYLE : undefined;
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [listRef, props.resetKey]);

  return (
    <View className={hasCards ? '-mx-4 flex-1' : 'flex-1'} onLayout={onLayout}>
      <CoveredScreenPause>
        <FlashList
          // FlashList keeps the row heights of two columns after a change to one.
          key={columnCount}
          ref={listRef}
          {...RECYCLING_PROPS}
          data={result.data ?? []}
          keyExtractor={getKey}
          ItemSeparatorComponent={hasCards ? undefined : Divider}
          numColumns={columnCount}
          renderItem={({ item, index }) => <View style={cellStyle}>{renderItem(item, index)}</View>}
          contentContainerStyle={hasCards ? CARD_LIST_STYLE : ROW_LIST_STYLE}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          // The keyboard covers the last rows. react-native-web would blur the field on any scroll event.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          refreshControl={refreshControl}
          onEndReached={result.fetchNextPage}
          onEndReachedThreshold={1}
          ListHeaderComponent={
            header ? (
              <View className="gap-3" style={cellStyle}>
                {header}
              </View>
            ) : null
          }
          ListEmptyComponent={
            <View className="grow" style={cellStyle}>
              <ListPlaceholder {...props} />
            </View>
          }
          ListFooterComponent={
            <View style={cellStyle}>
              <NextPageStatus result={result} />
              {footer}
            </View>
          }
        />
      </CoveredScreenPause>
    </View>
  );
}
