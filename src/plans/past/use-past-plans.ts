import { useInfiniteQuery } from '@tanstack/react-query';

import { useAccount } from '@/api/account';
import { PAST_PAGE_SIZE, readOlderPlans, recentPastFeed } from '@/api/plans';
import { useFeed, type Listening, type Live } from '@/api/use-feed';
import { useWasVisited } from '@/components/use-was-visited';
import type { Plan } from '@domain/plan';

type PastPlans = Live<Plan[]> & {
  /** The next page, while there may be one. Its `retry` loads it. */
  more: Listening | null;
};

export const OLDER_PLANS_KEY = 'older-plans';

/** Only a full page can have another after it. */
function cursorAfter(page: Plan[] | undefined): Plan | undefined {
  return page?.[PAST_PAGE_SIZE - 1];
}

/** The newest page is live and kept on the phone. Older pages are read as the list reaches them. */
export function usePastPlans(): PastPlans {
  const account = useAccount();
  const recent = useFeed(recentPastFeed(account), useWasVisited());
  const firstCursor = cursorAfter(recent.data);

  const older = useInfiniteQuery({
    queryKey: [OLDER_PLANS_KEY, firstCursor?.id],
    queryFn: ({ pageParam }) => (pageParam ? readOlderPlans(account, pageParam) : []),
    initialPageParam: firstCursor,
    getNextPageParam: cursorAfter,
    enabled: false,
  });
  const mayHaveMore = older.data ? older.hasNextPage : firstCursor !== undefined;
  const loadMore = (): void => void older.fetchNextPage({ cancelRefetch: false });

  return {
    ...recent,
    data: recent.data && [...recent.data, ...(older.data?.pages.flat() ?? [])],
    more: mayHaveMore ? { failed: older.isError && !older.isFetching, retry: loadMore } : null,
  };
}
