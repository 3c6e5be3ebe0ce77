import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/api/account';
import { invitesFeed } from '@/api/friends';
import { deckFeed, membersFeed, planFeed } from '@/api/plans';
import { useFeed, useListener, type Live } from '@/api/use-feed';
import { useSavedValue } from '@/api/use-saved-value';
import type { PlanInvite } from '@domain/friends';
import type { Place } from '@domain/place';
import type { Member, Plan } from '@domain/plan';

/** Open plans and upcoming matches, from the one listener that stays up while signed in. */
export const ListedPlansContext = createContext<Live<Plan[]> | null>(null);

export function useListedPlans(): Live<Plan[]> {
  const plans = use(ListedPlansContext);
  if (!plans) throw new Error('This screen belongs inside <ListedPlansContext>.');
  return plans;
}

/** `null` once it is gone. A listed plan comes from the list's listener, and is not read twice. */
export function usePlan(planId: string): Live<Plan | null> {
  const feed = planFeed(useAccount(), planId);
  const listed = useListedPlans().data?.find(({ id }) => id === planId);
  const [kept, keep] = useSavedValue(feed.key, feed.schema);
  const listening = useListener(feed, keep, !listed);

  // When the plan drops off the list, its last state stays until its own listener has answered.
  const remember = useEffectEvent(keep);
  useEffect(() => {
    if (listed) remember(listed);
  }, [listed]);

  return { data: listed ?? kept, ...listening };
}

export function useDeck(planId: string, enabled = true): Live<Place[]> {
  const deck = useFeed(deckFeed(useAccount(), planId), enabled);
  return { ...deck, data: deck.data?.places };
}

/** Longest-standing first. Every swipe costs each listener a read, so it listens only on screen. */
export function useRoster(plan: Plan): Live<Member[]> {
  const members = useFeed(membersFeed(useAccount(), plan.id), useIsFocused());
  const { data } = members;
  return {
    ...members,
    data: data && plan.memberIds.flatMap((id) => data.filter((member) => member.userId === id)),
  };
}

/** The deck has the place in the moment before the server copies it to the plan. */
export function useMatchedPlace(plan: Plan): Live<Place> {
  const deck = useDeck(plan.id, plan.status === 'matched' && !plan.matchedPlace);
  return {
    ...deck,
    data: plan.matchedPlace ?? deck.data?.find((place) => place.id === plan.matchedPlaceId),
  };
}

export function useIsOrganizer(plan: Plan): boolean {
  return useAccount().userId === plan.ownerId;
}

export function useInvites(): PlanInvite[] {
  return useFeed(invitesFeed(useAccount())).data ?? [];
}
