import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useMemo } from 'react';

import type { EndpointRequest, EndpointResponse, ReadEndpointName } from '@/domain/api';

import { baseApi, SERVER_DATA_TAG, type DatedResponse } from './baseApi';
import type { ApiRequest } from './client';
import { useReadResult, type ReadResult } from './useReadResult';

export type { ReadResult };

type Page<Item = unknown> = { items: Item[]; nextCursor: string | null };

type ListEndpointName = {
  [Name in ReadEndpointName]: EndpointResponse<Name> extends Page ? Name : never;
}[ReadEndpointName];

type ListItem<Name extends ListEndpointName> = EndpointResponse<Name> extends Page<infer Item> ? Item : never;

export type ListResult<Item, FirstPage = unknown> = ReadResult<Item[]> & {
  /** The first response, for the fields beside `items` such as `totalCount`. */
  firstPage: FirstPage | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  /** Does nothing on the last page or while a request is in flight. */
  fetchNextPage: () => void;
};

type ReadOptions = {
  pollingInterval?: number;
  /** Keeps the previous request's data while a changed request loads, as a search field needs. */
  keepsPreviousData?: boolean;
};

function selectVisibleData<Data>(
  query: { data?: Data; currentData?: Data; isFetching: boolean },
  options: ReadOptions,
) {
  return options.keepsPreviousData && query.isFetching ? query.data : query.currentData;
}

/** Creates the hook that reads the endpoint `name`. The hook skips a null `request`. */
export function createReadHook<Name extends ReadEndpointName>(name: Name) {
  // RTK Query cannot infer hook types from a generic key, so the key is typed as one literal.
  const key = name as string as 'read';
  const { useQuery } = baseApi.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [key]: build.query<DatedResponse<EndpointResponse<Name>>, ApiRequest>({
        query: (request) => ({ name, request }),
        providesTags: [SERVER_DATA_TAG],
      }),
    }),
  }).endpoints[key];

  return function useRead(
    request: EndpointRequest<Name> | null,
    options: ReadOptions = {},
  ): ReadResult<EndpointResponse<Name>> {
    const query = useQuery(request ?? skipToken, {
      pollingInterval: options.pollingInterval,
      skipPollingIfUnfocused: true,
    });
    const visibleData = selectVisibleData(query, options);
    return useReadResult(query, visibleData?.response, visibleData?.cachedAt ?? null);
  };
}

function addCursor(request: ApiRequest, cursor: string | null): ApiRequest {
  return cursor === null ? request : { ...request, query: Object.assign({}, request.query, { cursor }) };
}

/** Creates the hook that reads the paginated endpoint `name`. Its `data` is the items of every loaded page. */
export function createListHook<Name extends ListEndpointName>(name: Name) {
  type ListPage = EndpointResponse<Name> & Page<ListItem<Name>>;
  const key = `${name}Pages` as string as 'list';
  const { useInfiniteQuery } = baseApi.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [key]: build.infiniteQuery<DatedResponse<ListPage>, ApiRequest, string | null>({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.response.nextCursor },
        query: ({ queryArg, pageParam }) => ({ name, request: addCursor(queryArg, pageParam) }),
        providesTags: [SERVER_DATA_TAG],
      }),
    }),
  }).endpoints[key];

  return function useList(
    request: EndpointRequest<Name> | null,
    options: ReadOptions = {},
  ): ListResult<ListItem<Name>, EndpointResponse<Name>> {
    const query = useInfiniteQuery(request ?? skipToken, {
      pollingInterval: options.pollingInterval,
      skipPollingIfUnfocused: true,
    });
    const { hasNextPage, isFetching, isFetchingNextPage, fetchNextPage: requestNextPage } = query;
    const pages = selectVisibleData(query, options)?.pages;
    const items = useMemo(() => pages?.flatMap((page) => page.response.items), [pages]);
    const fetchNextPage = useCallback(() => {
      if (hasNextPage && !isFetching) requestNextPage();
    }, [hasNextPage, isFetching, requestNextPage]);

    const result = useReadResult(query, items, pages?.[0]?.cachedAt ?? null);
    return { ...result, firstPage: pages?.[0]?.response, hasNextPage, isFetchingNextPage, fetchNextPage };
  };
}
