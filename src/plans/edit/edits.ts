import { z } from 'zod';

import type { CalloutProps } from '@/components/callout';
import type { Formats } from '@/device/formats';
import type { CallInput } from '@domain/calls';
import { planTitleSchema, wallTimeOf, type Plan } from '@domain/plan';
import { wallTimeSchema } from '@domain/wall-time';

import { defaultTitle } from '../plan-words';
import { timeProblem } from '../when/time-notes';

const fields = z.object({
  /** `null` while the plan has its default title, which then follows the date. */
  title: planTitleSchema.nullable(),
  scheduledFor: wallTimeSchema.nullable(),
});
type Edits = z.infer<typeof fields>;

export function editsOf(plan: Plan, formats: Formats): Edits {
  const scheduledFor = wallTimeOf(plan);
  return {
    scheduledFor,
    title: plan.title === defaultTitle(scheduledFor, formats) ? null : plan.title,
  };
}

/** Only a changed time is checked, so one that has passed never blocks a new title. */
export function editsSchema(plan: Plan, now: () => number): typeof fields {
  return fields.superRefine(({ scheduledFor }, context) => {
    const message =
      scheduledFor !== wallTimeOf(plan) && timeProblem(plan.area.zone, scheduledFor, now());
    if (message) context.addIssue({ code: 'custom', path: ['scheduledFor'], message });
  });
}

// Unchanged fields are left out altogether: the SDK would send `undefined` as `null`, which clears the time.
export function changesTo(plan: Plan, edits: Edits, formats: Formats): CallInput<'updatePlan'> {
  const { scheduledFor } = edits;
  const title = edits.title ?? defaultTitle(scheduledFor, formats);
  return {
    planId: plan.id,
    ...(plan.status === 'open' && title !== plan.title && { title }),
    ...(scheduledFor !== wallTimeOf(plan) && { scheduledFor }),
  };
}

export function closureWords({ matchedPlace, placeIds }: Plan, closed: number): CalloutProps {
  const told = 'Everyone is told of the new time.';
  if (matchedPlace) {
    if (closed > 0)
      return {
        mood: 'caution',
        title: `${matchedPlace.name} would be closed then`,
        detail: 'Try another time, or save it anyway.',
      };
    return matchedPlace.hours
      ? { mood: 'good', title: `${matchedPlace.name} isn't listed as closed then`, detail: told }
      : { mood: 'plain', title: `${matchedPlace.name} lists no hours`, detail: told };
  }
  return closed > 0
    ? {
        mood: 'caution',
        title: `${closed} of ${placeIds.length} places would be closed then`,
        detail: 'Their cards will say so. Every swipe stays.',
      }
    : { mood: 'good', title: 'No place is listed as closed then', detail: told };
}
