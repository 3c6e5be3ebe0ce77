import type { Formats } from '@/device/formats';
import type { Message } from '@/device/messages';
import { fixedMomentWords } from '@/places/time-words';
import type { Payload } from '@domain/notices';

export function noticeWords(payload: Payload, formats: Formats): Omit<Message, 'id'> {
  switch (payload.kind) {
    case 'match':
      return {
        title: "It's a match",
        body: `Everyone in ${payload.planTitle} said yes to ${payload.placeName}.`,
        opens: { screen: 'match', planId: payload.planId },
      };
    case 'no-match':
      return {
        title: payload.planTitle,
        body: 'Everyone has finished, with no match yet. Look again, or start a new round.',
        opens: { screen: 'deck', planId: payload.planId },
      };
    case 'date-moved':
      return {
        title: payload.planTitle,
        body: payload.scheduledFor
          ? `The time is now ${fixedMomentWords(payload.scheduledFor, formats)}.`
          : 'It no longer has a set time.',
        opens: { screen: 'plan', planId: payload.planId },
      };
    case 'nudge':
      return {
        title: payload.planTitle,
        body: `${payload.fromName} is waiting on your swipes.`,
        opens: { screen: 'deck', planId: payload.planId },
      };
    case 'invite':
      return {
        title: payload.planTitle,
        body: `${payload.fromName} invited you.`,
        opens: { screen: 'join', code: payload.planCode },
      };
    case 'friend-request':
      return {
        title: 'Friend request',
        body: `${payload.fromName} wants to be friends.`,
        opens: { screen: 'friends' },
      };
    case 'friend-accepted':
      return {
        title: 'New friend',
        body: `You and ${payload.fromName} are now friends.`,
        opens: { screen: 'friends' },
      };
  }
}
