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

export type TapListeners = {
  /** Hears a tap on a match or its reminder, also the tap that launched the app. */
  onMatch: (listener: (planId: string) => void) => () => void;
  /** The same, for every other notification. */
  onOtherTap: (listener: (destination: Destination) => void) => () => void;
};

/** `onTap` offers each tap to a handler, which answers whether the tap was its own. */
export function tapListeners(
  onTap: (handle: (destination: Destination) => boolean) => () => void,
): TapListeners {
  return {
    onMatch: (listener) =>
      onTap((destination) => {
        if (destination.screen === 'match') listener(destination.planId);
        return destination.screen === 'match';
      }),
    onOtherTap: (listener) =>
      onTap((destination) => {
        if (destination.screen !== 'match') listener(destination);
        return destination.screen !== 'match';
      }),
  };
}
