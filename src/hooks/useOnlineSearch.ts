import { useInfiniteQuery } from '@tanstack/react-query';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import {
  LookupError,
  type LookupErrorReason,
  type ProductHit,
} from '../services/openFoodFacts/FoodLookup';
import { listUniqueHits } from '../services/openFoodFacts/productPages';

interface OnlineSearch {
  hits: ProductHit[];
  /** The state after the last hit. */
  status: 'loading' | 'hasNextPage' | 'complete' | LookupErrorReason;
  /** After a failure it repeats the failed request. */
  loadNextPage(): Promise<unknown>;
}

/** Sends the first request on mount, so mount it only for a submitted `query`. */
export function useOnlineSearch(query: string): OnlineSearch {
  const { foodLookup } = useServices();
  const { language } = usePreferences();
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['onlineSearch', query, language],
    queryFn: ({ pageParam, signal }) =>
      foodLookup.searchProducts(query, pageParam, { language, signal }),
    initialPageParam: 1,
    getNextPageParam: (lastPage, pages) => (lastPage.hasNextPage ? pages.length + 1 : null),
    staleTime: 'static',
  });

  function getStatus(): OnlineSearch['status'] {
    if (isFetching) return 'loading';
    if (error) return error instanceof LookupError ? error.reason : 'unavailable';
    return hasNextPage ? 'hasNextPage' : 'complete';
  }

  return {
    hits: listUniqueHits(data?.pages ?? []),
    status: getStatus(),
    loadNextPage: () => fetchNextPage({ cancelRefetch: false }),
  };
}
