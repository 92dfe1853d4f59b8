import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useContext, useMemo } from 'react';
import { useStore } from '../context/StoreContext';
import { TabVisibilityContext } from '../context/TabVisibilityContext';
import type { Database, Page, TableName } from '../database/tables';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

const PAGE_SIZE = 50;

interface QueryScope {
  /** A unique name, followed by every argument of the read. */
  queryKey: readonly unknown[];
  /** A write to one of these tables repeats the read. */
  tables: readonly TableName[];
}

interface StoreQueryOptions<Data> extends QueryScope {
  readData(database: Database): Promise<Data>;
  /** Returns the previous key's data until the read ends, so the screen does not flash. */
  keepsPreviousData?: boolean;
}

interface PagedQueryOptions<Item> extends QueryScope {
  readPage(database: Database, page: Page): Promise<Item[]>;
}

export interface PagedList<Item> {
  items: Item[] | undefined;
  loadNextPage(): void;
}

/**
 * Reads from the database; the result is undefined until the first read ends. A failure is
 * thrown to the screen's error boundary, so that a screen never shows outdated numbers.
 * A hidden tab reads again when it is next shown, so it does not slow down writes.
 */
export function useStoreQuery<Data>(options: StoreQueryOptions<Data>): Data | undefined {
  const { database } = useStore();
  return useQuery({
    queryKey: options.queryKey,
    queryFn: () => options.readData(database),
    meta: { tables: options.tables },
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useContext(TabVisibilityContext),
    throwOnError: true,
  }).data;
}

/** Like `useStoreQuery`, for a list that is read one page at a time. */
export function usePagedStoreQuery<Item>(options: PagedQueryOptions<Item>): PagedList<Item> {
  const { database } = useStore();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: options.queryKey,
    queryFn: ({ pageParam }) => options.readPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length < PAGE_SIZE ? null : lastOffset + PAGE_SIZE,
    meta: { tables: options.tables },
    placeholderData: keepPreviousData,
    subscribed: useContext(TabVisibilityContext),
    throwOnError: true,
  });
  return {
    items: useMemo(() => data?.pages.flat(), [data]),
    loadNextPage() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
