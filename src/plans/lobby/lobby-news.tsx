import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { useNow } from '@/device/use-now';
import { finishedWithoutMatch } from '@domain/plan';

import { useIsOrganizer } from '../plan-data';
import { timeHasPassed } from '../plan-words';
import type { PlanProps } from '../with-plan';

/** What has stalled an open plan, if anything has. */
export function LobbyNews({ plan }: PlanProps): ReactNode {
  const isOrganizer = useIsOrganizer(plan);
  const passed = timeHasPassed(plan, useNow());
  return (
    <>
      {passed && (
        <Callout
          mood="caution"
          icon="clock"
          title="This plan's time has passed"
          detail={
            isOrganizer
              ? 'Pick a new one, and every swipe stays.'
              : 'The organizer can pick a new one.'
          }
        />
      )}
      {passed && isOrganizer && (
        <Button
          kind="outlined"
          label="Pick a new time"
          onPress={() => router.navigate(`/plans/${plan.id}/edit`)}
        />
      )}
      {finishedWithoutMatch(plan) && (
        <Callout
          mood="caution"
          icon="repeat"
          title="No match yet"
          detail="Everyone has finished. Look again at your passes, or start a new round."
        />
      )}
    </>
  );
}
