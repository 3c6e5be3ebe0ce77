import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '@/api/account';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import type { IconName } from '@/components/icon';
import { Page } from '@/components/page';
import { RoundButton } from '@/components/round-button';
import { showToast } from '@/components/toast';
import { TopBar } from '@/components/top-bar';
import { useAnnouncement } from '@/components/use-announcement';
import { counted } from '@/components/wording';
import { ArtworkFan } from '@/places/artwork-fan';
import { NewRoundButton } from '@/plans/new-round-button';
import { waitingOnCount } from '@/plans/plan-words';
import type { PlanProps } from '@/plans/with-plan';
import { useSwipeQueue } from '@/swipes/swipe-queue-provider';
import type { Place } from '@domain/place';
import { finishedWithoutMatch, type Plan } from '@domain/plan';
import type { Swipe } from '@domain/swipes';

import { DeckFootnote } from './deck-footnote';
import { Stragglers } from './stragglers';

function outlook(plan: Plan, userId: string): { icon: IconName; title: string; detail: string } {
  const waitingOn = waitingOnCount(plan, userId);
  if (waitingOn > 0) {
    return {
      icon: 'check',
      title: `You're done — waiting on ${counted(waitingOn, 'friend')}.`,
      detail: "You'll see the match as soon as you all like the same place.",
    };
  }
  if (finishedWithoutMatch(plan)) {
    return {
      icon: 'repeat',
      title: 'No match this time',
      detail:
        'Everyone has finished. One changed mind can still make a match, and a new round brings new places.',
    };
  }
  return {
    icon: 'upload-cloud',
    title: "You're done",
    detail: 'Your last swipes are on their way.',
  };
}

/** A second look overwrites in place, so after one the list's end is no longer the last swipe. */
function lastSwipe(swipes: Swipe[], lastLookedAt: string | null): Swipe | undefined {
  const lookedAgain = swipes.filter((swipe) => swipe.secondLook);
  if (lastLookedAt === null && lookedAgain.length === 0) return swipes.at(-1);
  return lookedAgain.find((swipe) => swipe.placeId === lastLookedAt && swipe.liked);
}

type Props = PlanProps & {
  deck: Place[];
  swipes: Swipe[];
  /** The place that a second look just ended on. */
  lastLookedAt: string | null;
  onLookAgain: () => void;
};

export function FinishedDeck({ plan, deck, swipes, lastLookedAt, onLookAgain }: Props): ReactNode {
  const { userId } = useAccount();
  const queue = useSwipeQueue();
  const words = outlook(plan, userId);
  const noMatch = finishedWithoutMatch(plan);
  const hasPasses = swipes.some((swipe) => !swipe.liked);
  const undoable = lastSwipe(swipes, lastLookedAt);
  useAnnouncement(words.title);

  const undoButton = undoable && (
    <RoundButton
      label="Undo"
      icon="rotate-ccw"
      color="secondary"
      feeling="choice"
      onPress={() => {
        queue.add(plan.id, undoable.placeId, 'undo');
        if (undoable.secondLook) showToast('Your last like is a pass again.');
      }}
    />
  );

  return (
    <Page
      header={<TopBar title={plan.title} trailing={undoButton} />}
      footer={
        <>
          {plan.memberIds.length < plan.waitFor && (
            <Button
              icon="user-plus"
              label="Invite friends"
              onPress={() => router.navigate(`/plans/${plan.id}/invite`)}
            />
          )}
          {hasPasses && (
            <Button
              kind={noMatch ? 'filled' : 'outlined'}
              label="Look again at my passes"
              onPress={onLookAgain}
            />
          )}
          {noMatch && <NewRoundButton plan={plan} kind={hasPasses ? 'outlined' : 'filled'} />}
          <DeckFootnote planId={plan.id} />
        </>
      }
    >
      {/* The deck's first cards, so that a glance at this screen gives no like away. */}
      <EmptyState {...words} picture={<ArtworkFan subjects={deck.slice(0, 3)} />} />
      <Stragglers plan={plan} />
    </Page>
  );
}
