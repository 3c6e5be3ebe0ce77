import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useAccount } from '@/api/account';
import { useSavedValue } from '@/api/use-saved-value';
import { Button, type ButtonKind } from '@/components/button';
import { openSystemSettings } from '@/components/outside';
import { showToast } from '@/components/toast';
import { feel } from '@/device/haptics';
import { useServices } from '@/device/services';
import { instantSchema } from '@domain/fields';
import type { Place } from '@domain/place';

import type { PlanProps } from '../with-plan';
import { calendarEvent } from './match-words';

// Write-only access cannot look an event up, so the phone remembers which time it added.
const addedSchema = z.object({ scheduledAt: instantSchema.nullable() });

export function CalendarButton({
  plan,
  place,
  kind,
}: PlanProps & { place: Place; kind: ButtonKind }): ReactNode {
  const { saved } = useAccount();
  const { calendar, clock } = useServices();
  const key = `calendar/${plan.id}`;
  const [added, setAdded] = useSavedValue(key, addedSchema);
  const { scheduledAt } = plan;

  async function add(): Promise<void> {
    // Read afresh, since a second tap can come before the first has redrawn the button.
    const earlier = saved.read(key, addedSchema);
    if (earlier?.scheduledAt === scheduledAt) {
      showToast("It's already in your calendar.");
      return;
    }
    const outcome = await calendar.add(calendarEvent(plan, place, clock.now()));
    if (outcome === 'denied') {
      showToast('Allow calendar access in Settings to add this.', {
        label: 'Settings',
        onPress: openSystemSettings,
      });
    } else if (outcome === 'no-calendar') {
      showToast('This phone has no calendar to add to. Set one up in your calendar app.');
    } else {
      setAdded({ scheduledAt });
      feel('done');
      showToast(
        earlier
          ? 'New time added. Delete the earlier event in your calendar.'
          : 'Added to your calendar.',
      );
    }
  }

  const adding = useMutation({
    mutationFn: add,
    scope: { id: key },
    onError: () => showToast("We couldn't add it to your calendar. Try again."),
  });

  const upToDate = added?.scheduledAt === scheduledAt;
  const offer = added ? 'Add the new time' : 'Add to calendar';
  return (
    <Button
      grow
      kind={kind}
      icon={upToDate ? 'check' : 'calendar'}
      label={upToDate ? 'In your calendar' : offer}
      busy={adding.isPending}
      onPress={() => adding.mutate()}
    />
  );
}
