import { z } from 'zod';

import { idSchema, instantSchema, lineOfText } from './fields';
import { limits } from './limits';

export const displayNameSchema = lineOfText(
  limits.displayNameLength,
  'Enter the name your friends know you by.',
);

/** How someone appears to others. The server keeps every copy in step with the profile. */
export const personSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

const notifySchema = z.object({
  matches: z.boolean(),
  social: z.boolean(),
  reminders: z.boolean(),
});
export type NotifyTopic = keyof z.infer<typeof notifySchema>;

/** `users/{id}` */
export const profileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  inviteCode: z.string(),
  /** Switches every topic in `notify` off at once. */
  pushEnabled: z.boolean(),
  notify: notifySchema,
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export function personOf(profile: Profile): Person {
  return { userId: profile.id, displayName: profile.displayName, avatarUrl: profile.avatarUrl };
}

export function wantsToHear(profile: Profile, topic: NotifyTopic): boolean {
  return profile.pushEnabled && profile.notify[topic];
}
