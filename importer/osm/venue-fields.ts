import type { Feature } from '@domain/place';

import type { MappedVenue } from '../area/source';
import type { Tags } from './elements';
import { textOf, valuesOf } from './tags';

type Fields = Pick<
  MappedVenue,
  'brand' | 'cuisines' | 'openingHours' | 'features' | 'website' | 'phone'
>;

function featuresOf(tags: Tags): Feature[] {
  const serves = (diet: string): boolean => ['yes', 'only'].includes(tags[`diet:${diet}`] ?? '');
  const features: Feature[] = [];
  if (serves('vegetarian')) features.push('vegetarian');
  if (serves('vegan')) features.push('vegan');
  // Its other values say where the seats are: "terrace", "sidewalk".
  if ((tags.outdoor_seating ?? 'no') !== 'no') features.push('outdoor-seating');
  if (['yes', 'designated'].includes(tags.wheelchair ?? '')) features.push('step-free');
  return features;
}

function websiteOf(tags: Tags): string | null {
  const [text] = textOf(tags, 'website', 'contact:website')?.split(/[; ]/) ?? [];
  if (!text) return null;
  const address = /^[a-z]+:/i.test(text) ? text : `https://${text}`;
  if (!URL.canParse(address)) return null;
  const { protocol, hostname, username, href } = new URL(address);
  return /^https?:$/.test(protocol) && hostname.includes('.') && !username ? href : null;
}

/** What a venue's own tags put on its card. */
export function fieldsOf(tags: Tags): Fields {
  const cuisines = valuesOf(tags, 'cuisine').map((name) => name.toLowerCase().replaceAll(' ', '_'));
  return {
    brand: textOf(tags, 'brand'),
    cuisines: [...new Set(cuisines)],
    openingHours: textOf(tags, 'opening_hours'),
    features: featuresOf(tags),
    website: websiteOf(tags),
    phone: valuesOf(tags, 'phone', 'contact:phone').find((phone) => /\d/.test(phone)) ?? null,
  };
}
