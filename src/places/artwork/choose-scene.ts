import type { Category } from '@domain/categories';
import type { ArtworkSubject } from '@domain/place';

import type { Scene } from './canvas';
import { pick } from './pick';
import { scenesByCategory } from './scenes-by-category';
import { scenesByCuisine } from './scenes-by-cuisine';
import { scenesByKind } from './scenes-by-kind';

// A brewery that serves burgers is still drawn as a brewery.
const KNOWN_BY_THEIR_FOOD: Category[] = ['restaurant', 'cafe', 'dessert'];

/** Goes by the most telling thing known of the place: its cuisine, its kind, then its category. */
export function chooseScene({ id, category, kind, cuisines }: ArtworkSubject): Scene {
  const served = KNOWN_BY_THEIR_FOOD.includes(category) ? cuisines : [];
  const ofCuisine = served.map((cuisine) => scenesByCuisine.get(cuisine)).find(Boolean);
  const ofKind = kind === null ? undefined : scenesByKind.get(kind);
  return pick(id, 'scene', ofCuisine ?? ofKind ?? scenesByCategory[category]);
}
