import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Faces } from '@/components/faces';
import { Column, Row } from '@/components/layout';
import { LightStatusBar } from '@/components/light-status-bar';
import { goBack } from '@/components/navigation';
import { Page } from '@/components/page';
import { RoundButton } from '@/components/round-button';
import { useAnnouncement } from '@/components/use-announcement';
import { useFormats } from '@/device/use-formats';
import { useNow } from '@/device/use-now';
import { useRoom } from '@/theme/look';
import { sizes } from '@/theme/measures';
import type { Place } from '@domain/place';

import { useIsOrganizer, useMatchedPlace, useRoster } from '../plan-data';
import { whenWords } from '../plan-words';
import { useShowPlan } from '../use-show-plan';
import { ZoneRemark } from '../when/zone-remark';
import { PlanNotLoaded, type PlanProps } from '../with-plan';
import { Confetti } from './confetti';
import { MatchActions } from './match-actions';
import { agreementWords } from './match-words';
import { MatchedCard } from './matched-card';
import { useRecordReveal } from './reveals';

export function MatchScreen({ plan }: PlanProps): ReactNode {
  // A tapped notification can get here before the phone's copy of the plan has heard of the match.
  const { data: place, ...listening } = useMatchedPlace(plan);
  return place ? <Celebration plan={plan} place={place} /> : <PlanNotLoaded {...listening} />;
}

function Celebration({ plan, place }: PlanProps & { place: Place }): ReactNode {
  const now = useNow();
  const formats = useFormats();
  const { short } = useRoom();
  const { data: members } = useRoster(plan);
  const canMoveTime = useIsOrganizer(plan) && plan.listedUntil > now;
  const hasTime = plan.scheduledAt !== null;
  const showPlan = useShowPlan(plan.id);
  useRecordReveal(plan.id);
  useAnnouncement(`It's a match: ${place.name}`);

  const headline = (
    <AppText role="heading" variant={short ? 'display' : 'hero'} color="onCelebration" centered>
      {"It's a match"}
    </AppText>
  );

  return (
    <>
      <Page
        ground="celebration"
        header={
          <Row gap="lg">
            <RoundButton label="Close" icon="x" onPress={goBack} />
            {short && headline}
          </Row>
        }
        footer={
          <>
            <MatchActions plan={plan} place={place} ground="celebration" />
            <Row wrap>
              <Button grow kind="bare" label="View plan" onPress={showPlan} />
              {canMoveTime && (
                <Button
                  grow
                  kind="bare"
                  label={hasTime ? 'Change time' : 'Set a time'}
                  onPress={() => router.navigate(`/plans/${plan.id}/edit`)}
                />
              )}
            </Row>
          </>
        }
      >
        <LightStatusBar />
        <Column gap="sm">
          {!short && headline}
          <Row centered wrap>
            {members && <Faces people={members} most={4} ring="onCelebration" />}
            <AppText color="onCelebration">{agreementWords(plan.memberIds.length)}</AppText>
          </Row>
        </Column>
        <MatchedCard plan={plan} place={place} pictureHeight={sizes.verdict}>
          {hasTime && <AppText>{whenWords(plan, now, formats)}</AppText>}
          <ZoneRemark area={plan.area} instant={plan.scheduledAt} />
        </MatchedCard>
      </Page>
      <Confetti />
    </>
  );
}
