import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, TextScaleCap } from '@/components/app-text';
import { Row } from '@/components/layout';
import { PageFrame } from '@/components/page';
import { ProgressBar } from '@/components/progress-bar';
import { RoundButton } from '@/components/round-button';
import { TopBar } from '@/components/top-bar';
import { useAnnouncement } from '@/components/use-announcement';
import { feel } from '@/device/haptics';
import { usePhotosAhead } from '@/places/photos';
import { placeSentence } from '@/places/place-words';
import { usePlanViewpoint } from '@/places/use-viewpoint';
import type { PlanProps } from '@/plans/with-plan';
import { space } from '@/theme/measures';
import { DECK_SCALE } from '@/theme/typography';
import type { Place } from '@domain/place';
import type { Operation } from '@domain/swipes';

import { DeckCard } from './deck-card';
import { DeckFootnote } from './deck-footnote';
import type { Slot } from './moving-card';
import type { Round } from './round';

type Props = PlanProps & {
  title: string;
  round: Round;
  top: Place;
  onAct: (place: Place, action: Operation['action']) => void;
};

/** The stack of cards and its buttons. */
export function CardTable({ plan, title, round, top, onAct }: Props): ReactNode {
  const viewpoint = usePlanViewpoint(plan);
  const { total, coming, last } = round;
  const done = total - coming.length;
  usePhotosAhead(coming);
  useAnnouncement(placeSentence(top, viewpoint));

  function act(place: Place, action: Operation['action']): void {
    feel(action === 'like' ? 'action' : 'choice');
    onAct(place, action);
  }

  // From back to front. A card keeps its key from slot to slot, which is what lets it move.
  const stack: { place: Place; slot: Slot }[] = [{ place: top, slot: 'top' }];
  if (coming[1]) stack.unshift({ place: coming[1], slot: 'behind' });
  if (last) stack.push({ place: last.place, slot: last.verdict });

  const count = (
    <AppText variant="detail" color="secondary" aria-label={`${done} of ${total} swiped`}>
      {done}/{total}
    </AppText>
  );

  return (
    <PageFrame
      header={
        <>
          <TopBar title={title} trailing={count} />
          <ProgressBar done={done} total={total} />
        </>
      }
      footer={
        <>
          <Row centered gap="xl">
            <RoundButton
              large
              label="Pass"
              icon="x"
              color="harm"
              onPress={() => act(top, 'pass')}
            />
            <RoundButton
              label="Undo"
              icon="rotate-ccw"
              color="secondary"
              disabled={!last}
              onPress={() => {
                if (last) act(last.place, 'undo');
              }}
            />
            <RoundButton
              large
              label="Like"
              icon="check"
              color="onBrand"
              ground="brand"
              onPress={() => act(top, 'like')}
            />
          </Row>
          <TextScaleCap value={DECK_SCALE}>
            <DeckFootnote planId={plan.id} />
          </TextScaleCap>
        </>
      }
    >
      <TextScaleCap value={DECK_SCALE}>
        <View style={styles.stack}>
          {stack.map(({ place, slot }) => (
            <DeckCard
              key={place.id}
              planId={plan.id}
              place={place}
              viewpoint={viewpoint}
              slot={slot}
              onSwipe={(verdict) => act(place, verdict)}
            />
          ))}
        </View>
      </TextScaleCap>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, marginHorizontal: space.page, marginVertical: space.xs },
});
