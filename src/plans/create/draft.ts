import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import type { DeckChoices } from '@domain/calls';
import { limits } from '@domain/limits';
import { spotSchema } from '@domain/place';
import { activityTypesSchema, planTitleSchema, radiusSchema } from '@domain/plan';
import { wallTimeSchema } from '@domain/wall-time';

import { timeProblem } from '../when/time-notes';

const fields = z.object({
  spot: spotSchema.nullable().refine(Boolean, 'Choose where to look.'),
  activityTypes: activityTypesSchema,
  radiusKm: radiusSchema,
  scheduledFor: wallTimeSchema.nullable(),
  /** `null` until the person types, so that the default title follows the date. */
  title: planTitleSchema.nullable(),
});

export type Draft = z.infer<typeof fields>;

export type StepProps = { control: Control<Draft> };

export const emptyDraft: Draft = {
  spot: null,
  activityTypes: [],
  radiusKm: limits.radiusKm.standard,
  scheduledFor: null,
  title: null,
};

/** It asks the clock at each check, because a time can pass while the form is open. */
export function draftSchema(now: () => number): typeof fields {
  return fields.superRefine(({ spot, scheduledFor }, context) => {
    const message = spot && timeProblem(spot.area.zone, scheduledFor, now());
    if (message) context.addIssue({ code: 'custom', path: ['scheduledFor'], message });
  });
}

export function choicesOf({
  spot,
  activityTypes,
  radiusKm,
  scheduledFor,
}: Omit<Draft, 'title'>): DeckChoices | null {
  if (!spot || activityTypes.length === 0) return null;
  return { center: { lat: spot.lat, lng: spot.lng }, activityTypes, radiusKm, scheduledFor };
}

/** The answers that shape the deck, as they change. */
export function useChoices(control: Control<Draft>): Omit<Draft, 'title'> {
  const [spot, activityTypes, radiusKm, scheduledFor] = useWatch({
    control,
    name: ['spot', 'activityTypes', 'radiusKm', 'scheduledFor'],
  });
  return { spot, activityTypes, radiusKm, scheduledFor };
}
