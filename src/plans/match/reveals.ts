import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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

  // Someone who backs out before the match has loaded is left in peace until the next launch.
  const opened = useRef(new Set<string>());

  useEffect(() => {
    const next = unseen.find((planId) => !shown.includes(planId) && !opened.current.has(planId));
    if (!next || !inForeground) return;
    // A plan's own deck hears of the match sooner, and gives way to it by itself.
    if (pathname.endsWith('/match') || pathname === `/plans/${next}/deck`) return;
    opened.current.add(next);
    router.navigate(`/plans/${next}/match`);
  }, [unseen, shown, inForeground, pathname]);
}

/** For the Match screen, however it was reached. */
export function useRecordReveal(planId: string): void {
  const account = useAccount();
  const inForeground = useIsInForeground();
  const [shown = [], setShown] = useSavedValue(SHOWN_KEY, shownSchema);

  const record = useEffectEvent((revealedId: string) => {
    if (shown.includes(revealedId)) return;
    feel('done');
    setShown([...shown, revealedId].slice(-SHOWN_KEPT));
    markRevealSeen(account, revealedId);
  });

  useEffect(() => {
    if (inForeground) record(planId);
  }, [planId, inForeground]);
}

export function useWasRevealed(planId: string): boolean {
  const [shown = []] = useSavedValue(SHOWN_KEY, shownSchema);
  return shown.includes(planId);
}
