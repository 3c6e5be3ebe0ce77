import { z } from 'zod';

/** Safe as one segment of a Firestore path, a file path or a route. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

/** Milliseconds since 1970, in UTC. */
export const instantSchema = z.number();

// Control characters and line separators, which would break a one-line label, and the half of an
// emoji that cutting text short can leave, which Firestore refuses to store.
const BREAKS = /[\s\p{Cc}\p{Cs}]+/gu;

/** One tidy line of a person's own words. Length is in code points, as the rules count it. */
export function lineOfText(maxLength: number, whenEmpty: string): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(BREAKS, ' ').trim())
    .min(1, whenEmpty)
    .refine(
      (text) => text.length <= 2 * maxLength && Array.from(text).length <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    );
}

/** Cuts text that nobody typed to a field's length, counted as `lineOfText` counts it. */
export function clipped(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}
