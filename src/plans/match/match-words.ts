import type { CalendarEvent } from '@/device/calendar';
import type { Formats } from '@/device/formats';
import { mapsLink } from '@/places/links';
import { fixedMomentWords } from '@/places/time-words';
import { HOUR, MINUTE } from '@domain/durations';
import type { Place } from '@domain/place';
import { wallTimeOf, type Plan } from '@domain/plan';
import { wallTimeAsUtc } from '@domain/wall-time';
import { wallTimeAt, type Zone } from '@domain/zone';

const EVENT_LENGTH = 2 * HOUR;

const GROUP_SIZES = [
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
];

export function agreementWords(memberCount: number): string {
  if (memberCount === 2) return 'You both said yes';
  const size = GROUP_SIZES[memberCount - 3];
  return size ? `All ${size} of you said yes` : 'Everyone said yes';
}

export function matchMessage(plan: Plan, place: Place, formats: Formats): string {
  const wallTime = wallTimeOf(plan);
  const when = wallTime && `${fixedMomentWords(wallTime, formats)} (${plan.area.name} time)`;
  return [`We're going to ${place.name}.`, place.address, when, mapsLink(place)]
    .filter(Boolean)
    .join('\n');
}

/** On the place's clock, whose hours may begin at half past those of UTC. */
function nextFullHour(zone: Zone, now: number): number {
  const intoHour = (wallTimeAsUtc(wallTimeAt(zone, now)) % HOUR) + (now % MINUTE);
  return now - intoHour + HOUR;
}

export function calendarEvent(plan: Plan, place: Place, now: number): CalendarEvent {
  const start = plan.scheduledAt ?? nextFullHour(plan.area.zone, now);
  return {
    title: place.name,
    location: `${place.address ?? place.name}, ${plan.area.name}`,
    notes: `${plan.title}, matched on Yeswhere.\n${mapsLink(place)}`,
    startDate: new Date(start),
    endDate: new Date(start + EVENT_LENGTH),
    timeZone: plan.area.zone.name,
  };
}
