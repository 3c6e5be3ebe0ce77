import { fold } from '@domain/fold';
import { distanceKm, type Point } from '@domain/geo';

import { meanPoint } from '../geometry';
import { groupBy } from '../group-by';
import type { Tags } from './elements';
import type { MapFeature } from './features';
import { textOf } from './tags';
import { venueKindOf, type VenueKind } from './venue-kinds';

/** A feature that is a place to go. `spanKm` is how far it reaches from its middle. */
type Site = MapFeature & VenueKind & { name: string; middle: Point; spanKm: number };

export type SkipReason = 'no name' | 'disused' | 'private' | 'no position' | 'mapped twice';

const SAME_PLACE_WITHIN_KM = 0.05;
// Hours that are only `closed`, or only a comment that says so.
const SHUT_FOR_NOW =
  /^(24\/7 )?(closed|off)( "[^"]*")?$|^"(temporarily |permanently )?closed( until further notice)?"$/i;
const TYPE_ORDER = ['node', 'way', 'relation'];

function isDisused(tags: Tags): boolean {
  const isFlagged = ['disused', 'abandoned', 'closed'].some((key) => tags[key] === 'yes');
  return isFlagged || SHUT_FOR_NOW.test(tags.opening_hours ?? '');
}

function siteOf(feature: MapFeature, kind: VenueKind): Site | SkipReason {
  const { tags, points } = feature;
  const name = textOf(tags, 'name');
  if (name === null) return 'no name';
  if (isDisused(tags)) return 'disused';
  if (['private', 'no', 'members'].includes(tags.access ?? '')) return 'private';
  if (points.length === 0) return 'no position';

  const middle = meanPoint(points);
  const spanKm = points.reduce((most, point) => Math.max(most, distanceKm(middle, point)), 0);
  return { name, middle, spanKm, ...feature, ...kind };
}

/** Of two namesakes: whether they touch, and are not two branches with their own front doors. */
function isSamePlace(one: Site, other: Site): boolean {
  const [number, otherNumber] = [one, other].map(({ tags }) => tags['addr:housenumber']);
  if (number && otherNumber && number !== otherNumber) return false;
  return distanceKm(one.middle, other.middle) <= one.spanKm + other.spanKm + SAME_PLACE_WITHIN_KM;
}

/** Settles which twin's id is kept, whatever the order of the file. */
function byTypeAndId(one: Site, other: Site): number {
  return TYPE_ORDER.indexOf(one.type) - TYPE_ORDER.indexOf(other.type) || one.id - other.id;
}

function withoutTwins(namesakes: Site[]): Site[] {
  const kept: Site[] = [];
  for (const site of namesakes) {
    const twin = kept.find((earlier) => isSamePlace(earlier, site));
    if (twin) twin.tags = { ...site.tags, ...twin.tags };
    else kept.push(site);
  }
  return kept;
}

/** The places among the features, each once, and a reason for each one left out. */
export function sitesOf(features: MapFeature[]): { sites: Site[]; skipped: SkipReason[] } {
  const outcomes = features.flatMap((feature) => {
    const kind = venueKindOf(feature.tags);
    return kind ? siteOf(feature, kind) : [];
  });
  const found = outcomes.filter((outcome) => typeof outcome !== 'string').sort(byTypeAndId);
  const namesakes = groupBy(found, ({ category, name }) => `${category} ${fold(name) || name}`);
  const sites = [...namesakes.values()].flatMap(withoutTwins);

  const twins = Array<SkipReason>(found.length - sites.length).fill('mapped twice');
  const skipped = [...outcomes.filter((outcome) => typeof outcome === 'string'), ...twins];
  return { sites, skipped };
}
