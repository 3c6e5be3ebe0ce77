import { z } from 'zod';

import { idSchema } from '@domain/fields';

/** The screen that a tapped notification or link opens. */
export const destinationSchema = z.union([
  z.object({ screen: z.enum(['match', 'plan', 'deck']), planId: idSchema }),
  z.object({ screen: z.literal('join'), code: z.string() }),
  z.object({ screen: z.literal('friends'), code: z.string().optional() }),
]);
export type Destination = z.infer<typeof destinationSchema>;

/** A notification in words. Showing the same id again replaces it. */
export type Message = { id: string; title: string; body: string; opens: Destination };

export type Reminder = Message & { at: number };
