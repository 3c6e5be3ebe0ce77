import { router, useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';

import { useAccount } from '@/api/account';
import { markRevealSeen, unseenRevealsFeed } from '@/api/reveals';
import { useListener } from '@/api/use-feed';
import { useSavedValue } from '@/api/use-saved-value';
import { useIsInForeground } from '@/device/app-status';
import { feel } from '@/device/haptics';
import { idSchema } from '@domain/fields';

// The server's record of a seen reveal may be lost with the app, so the phone keeps its own.
const SHOWN_KEY = 'shown-reveals';
const SHOWN_KEPT = 100;
const shownSchema = z.array(idSchema);

/** Opens the Match screen for each match that this person has not seen, one at a time. */
export function useRevealMatches(): void {
  const account = useAccount();
  const pathname = usePathname();
  const inForeground = useIsInForeground();
  const [shown = []] = useSavedValue(SHOWN_KEY, shownSchema);
  const [unseen, setUnseen] = useState<string[]>([]);

  useListener(unseenRevealsFeed(account), (reveals) => {
    const planIds = reveals.map((reveal) => reveal.planId);
    setUnseen(planIds);
    for (const planId of planIds.filter((id) => shown.includes(id)))
      markRevealSeen(account, planId);
  });

  const next = unseen.find((planId) => !shown.includes(planId));
  useEffect(() => {
    // A plan's own deck hears of the match sooner, and gives way to it by itself.
    const busy = pathname.endsWith('/match') || isDeckOf(next, pathname);
    if (next && inForeground && !busy) router.navigate(`/plans/${next}/match`);
  }, [next, inForeground, pathname]);
}

function isDeckOf(planId: string | undefined, pathname: string): boolean {
  return planId !== undefined && pathname === `/plans/${planId}/deck`;
}

/** For the Match route, however it was reached. */
export function useRecordReveal(): void {
  const account = useAccount();
  const planId = idSchema.safeParse(useLocalSearchParams().planId).data;
  const inForeground = useIsInForeground();
  const [shown = [], setShown] = useSavedValue(SHOWN_KEY, shownSchema);

  const record = useEffectEvent((revealedId: string) => {
    if (shown.includes(revealedId)) return;
    feel('done');
    setShown([...shown, revealedId].slice(-SHOWN_KEPT));
    markRevealSeen(account, revealedId);
  });

  useEffect(() => {
    if (planId && inForeground) record(planId);
  }, [planId, inForeground]);
}

export function useWasRevealed(planId: string): boolean {
  const [shown = []] = useSavedValue(SHOWN_KEY, shownSchema);
  return shown.includes(planId);
}
