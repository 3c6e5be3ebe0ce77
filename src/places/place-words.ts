import { counted } from '@/components/wording';
import type { Formats } from '@/device/formats';
import { categoryNames } from '@domain/categories';
import { distanceKm, type Point } from '@domain/geo';
import type { AreaInfo, Feature, Place } from '@domain/place';

import { distanceWords } from './distance-words';
import { hoursSentence, hoursWords, type Visit } from './hours-words';

/** Where and when a place is being looked at from. */
export type Viewpoint = { area: AreaInfo; visit: Visit; origin: Point | null; formats: Formats };

const featureNames: Record<Feature, string> = {
  vegetarian: 'Vegetarian options',
  vegan: 'Vegan options',
  'outdoor-seating': 'Outdoor seating',
  'step-free': 'Step-free access',
};

export const PRICE_LEVELS = 4;

function cuisineWords(cuisine: string): string {
  const words = cuisine.replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** "Italian restaurant", "Fast food · Burger" or "Museum" */
export function kindWords({ category, kind, cuisines }: Place): string {
  const noun = kind ?? categoryNames[category].one;
  const cuisine = cuisines
    .map(cuisineWords)
    .find((words) => !noun.toLowerCase().includes(words.toLowerCase()));
  if (!cuisine) return noun;
  return noun === categoryNames.restaurant.one ? `${cuisine} restaurant` : `${noun} · ${cuisine}`;
}

export function featureWords(place: Place): string[] {
  return place.features.map((feature) => featureNames[feature]);
}

export function distanceTo(place: Place, { origin, formats }: Viewpoint): string | null {
  return origin && distanceWords(distanceKm(origin, place), formats);
}

export function ratingWords({ rating, ratingCount }: Place): string | null {
  if (rating === null) return null;
  const from = ratingCount ? ` from ${counted(ratingCount, 'rating')}` : '';
  return `rated ${rating.toFixed(1)} out of 5${from}`;
}

export function priceWords({ priceLevel }: Place): string | null {
  return priceLevel === null ? null : `price level ${priceLevel} of ${PRICE_LEVELS}`;
}

/** Everything on a card, as one sentence for a screen reader. */
export function placeSentence(place: Place, viewpoint: Viewpoint): string {
  const hours = hoursWords(place.hours, viewpoint.visit, viewpoint.formats);
  const distance = distanceTo(place, viewpoint);
  const parts = [
    place.name,
    kindWords(place),
    ratingWords(place),
    priceWords(place),
    distance && `${distance} away`,
    hours && hoursSentence(hours),
    ...featureWords(place),
    place.address,
  ];
  return `${parts.filter(Boolean).join(', ')}.`;
}
