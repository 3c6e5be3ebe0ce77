import { useEffect, useState, type ReactNode } from 'react';

import { useAccount } from '@/api/account';
import { listedPlansFeed } from '@/api/plans';
import { useFeed } from '@/api/use-feed';
import { useServices } from '@/device/services';
import { useSwipeQueue } from '@/swipes/swipe-queue-provider';

import { ListedPlansContext } from './plan-data';
import { tidySavedPlans } from './tidy-saved-plans';

export function ListedPlansProvider({ children }: { children: ReactNode }): ReactNode {
  const account = useAccount();
  const queue = useSwipeQueue();
  const [launchedAt] = useState(useServices().clock.now);
  const plans = useFeed(listedPlansFeed(account, launchedAt));

  // Tidying at launch alone means that it never races a plan being made or joined.
  const [listedAtLaunch] = useState(plans.data);
  useEffect(() => {
    if (listedAtLaunch) tidySavedPlans(account.saved, queue, listedAtLaunch);
  }, [account.saved, queue, listedAtLaunch]);

  return <ListedPlansContext value={plans}>{children}</ListedPlansContext>;
}
