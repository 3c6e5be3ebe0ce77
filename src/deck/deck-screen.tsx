import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { NotLoaded } from '@/components/not-loaded';
import { Page } from '@/components/page';
import { TopBar } from '@/components/top-bar';
import { useWasRevealed } from '@/plans/match/reveals';
import { useDeck } from '@/plans/plan-data';
import { useShowPlan } from '@/plans/use-show-plan';
import type { PlanProps } from '@/plans/with-plan';
import { useSwipeQueue } from '@/swipes/swipe-queue-provider';
import { useOwnSwipes } from '@/swipes/use-own-swipes';

import { CardTable } from './card-table';
import { FinishedDeck } from './finished-deck';
import { roundOf } from './round';
import { SecondLook } from './second-look';

export function DeckScreen({ plan }: PlanProps): ReactNode {
  return plan.status === 'open' ? <OpenDeck plan={plan} /> : <EndedDeck plan={plan} />;
}

/** Gives way to the match if that is news, and otherwise to the plan, which says how it ended. */
function EndedDeck({ plan }: PlanProps): ReactNode {
  const isNews = !useWasRevealed(plan.id) && plan.status === 'matched';
  const focused = useIsFocused();
  const showPlan = useShowPlan(plan.id);

  const giveWay = useEffectEvent(() => {
    if (isNews) router.replace(`/plans/${plan.id}/match`);
    else showPlan();
  });
  useEffect(() => {
    if (focused) giveWay();
  }, [focused]);
  return null;
}

function OpenDeck({ plan }: PlanProps): ReactNode {
  const queue = useSwipeQueue();
  const deck = useDeck(plan.id);
  const swipes = useOwnSwipes(plan.id);
  const [lookingAgain, setLookingAgain] = useState(false);
  const [lastLookedAt, setLastLookedAt] = useState<string | null>(null);

  if (!deck.data || !swipes.data) {
    return (
      <Page header={<TopBar title={plan.title} />}>
        <NotLoaded what="the deck" {...(deck.data ? swipes : deck)} />
      </Page>
    );
  }

  const round = roundOf(deck.data, swipes.data);
  const [top] = round.coming;
  if (top) {
    return (
      <CardTable
        plan={plan}
        title={plan.title}
        round={round}
        top={top}
        onAct={(place, action) => queue.add(plan.id, place.id, action)}
      />
    );
  }
  if (lookingAgain) {
    return (
      <SecondLook
        plan={plan}
        deck={deck.data}
        swipes={swipes.data}
        onDone={(placeId) => {
          setLastLookedAt(placeId);
          setLookingAgain(false);
        }}
      />
    );
  }
  return (
    <FinishedDeck
      plan={plan}
      deck={deck.data}
      swipes={swipes.data}
      lastLookedAt={lastLookedAt}
      onLookAgain={() => setLookingAgain(true)}
    />
  );
}
