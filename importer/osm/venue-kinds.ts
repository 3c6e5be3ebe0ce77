import type { Category } from '@domain/categories';

import type { Tags } from './elements';

export type VenueKind = { category: Category; kind: string | null };

/** The first row whose tag a feature has decides. A row without a kind goes by its category. */
const ROWS: [key: string, value: string, category: Category, kind?: string][] = [
  ['craft', 'brewery', 'winery', 'Brewery'],
  ['craft', 'winery', 'winery', 'Winery'],
  ['craft', 'distillery', 'winery', 'Distillery'],
  ['craft', 'cidery', 'winery', 'Cidery'],
  ['microbrewery', 'yes', 'winery', 'Brewery'],
  ['tourism', 'wine_cellar', 'winery', 'Winery'],

  ['amenity', 'restaurant', 'restaurant'],
  ['amenity', 'fast_food', 'restaurant', 'Fast food'],
  ['amenity', 'food_court', 'restaurant', 'Food court'],

  ['amenity', 'bar', 'bar'],
  ['amenity', 'pub', 'bar', 'Pub'],
  ['amenity', 'biergarten', 'bar', 'Beer garden'],

  ['amenity', 'cafe', 'cafe'],

  ['amenity', 'ice_cream', 'dessert', 'Ice cream shop'],
  ['shop', 'ice_cream', 'dessert', 'Ice cream shop'],
  ['shop', 'pastry', 'dessert', 'Pastry shop'],
  ['shop', 'bakery', 'dessert', 'Bakery'],
  ['shop', 'chocolate', 'dessert', 'Chocolate shop'],
  ['shop', 'confectionery', 'dessert', 'Sweet shop'],

  ['amenity', 'nightclub', 'nightlife', 'Nightclub'],
  ['amenity', 'music_venue', 'nightlife', 'Music venue'],
  ['amenity', 'karaoke_box', 'nightlife', 'Karaoke'],
  ['amenity', 'casino', 'nightlife', 'Casino'],

  ['amenity', 'cinema', 'entertainment', 'Cinema'],
  ['amenity', 'events_venue', 'entertainment', 'Events venue'],
  ['leisure', 'water_park', 'entertainment', 'Water park'],
  ['tourism', 'zoo', 'entertainment', 'Zoo'],
  ['tourism', 'aquarium', 'entertainment', 'Aquarium'],
  ['tourism', 'theme_park', 'entertainment', 'Theme park'],

  ['amenity', 'theatre', 'arts', 'Theatre'],
  ['amenity', 'arts_centre', 'arts', 'Arts centre'],
  ['amenity', 'planetarium', 'arts', 'Planetarium'],
  ['tourism', 'museum', 'arts', 'Museum'],
  ['tourism', 'gallery', 'arts', 'Gallery'],

  ['leisure', 'fitness_centre', 'wellness', 'Gym'],
  ['leisure', 'sauna', 'wellness', 'Sauna'],
  ['leisure', 'spa', 'wellness', 'Spa'],
  ['amenity', 'spa', 'wellness', 'Spa'],
  ['amenity', 'public_bath', 'wellness', 'Bathhouse'],
  ['shop', 'massage', 'wellness', 'Massage'],

  ['leisure', 'bowling_alley', 'sports', 'Bowling alley'],
  ['leisure', 'escape_game', 'sports', 'Escape room'],
  ['leisure', 'amusement_arcade', 'sports', 'Arcade'],
  ['leisure', 'miniature_golf', 'sports', 'Mini golf'],
  ['leisure', 'golf_course', 'sports', 'Golf course'],
  ['leisure', 'ice_rink', 'sports', 'Ice rink'],
  ['leisure', 'trampoline_park', 'sports', 'Trampoline park'],
  ['leisure', 'sports_centre', 'sports', 'Sports centre'],

  ['leisure', 'park', 'outdoor', 'Park'],
  ['leisure', 'garden', 'outdoor', 'Garden'],
  ['leisure', 'nature_reserve', 'outdoor', 'Nature reserve'],
  ['natural', 'beach', 'outdoor', 'Beach'],
  ['tourism', 'viewpoint', 'outdoor', 'Viewpoint'],
  ['tourism', 'picnic_site', 'outdoor', 'Picnic spot'],

  ['amenity', 'marketplace', 'shopping', 'Market'],
  ['shop', 'mall', 'shopping', 'Shopping centre'],
  ['shop', 'department_store', 'shopping', 'Department store'],
  ['shop', 'clothes', 'shopping', 'Clothes shop'],
  ['shop', 'boutique', 'shopping', 'Boutique'],
  ['shop', 'shoes', 'shopping', 'Shoe shop'],
  ['shop', 'bag', 'shopping', 'Bag shop'],
  ['shop', 'fashion_accessories', 'shopping', 'Accessories shop'],
  ['shop', 'jewelry', 'shopping', 'Jeweller'],
  ['shop', 'books', 'shopping', 'Bookshop'],
  ['shop', 'music', 'shopping', 'Record shop'],
  ['shop', 'gift', 'shopping', 'Gift shop'],
  ['shop', 'toys', 'shopping', 'Toy shop'],
  ['shop', 'art', 'shopping', 'Art shop'],
  ['shop', 'antiques', 'shopping', 'Antique shop'],
  ['shop', 'second_hand', 'shopping', 'Second-hand shop'],
];

/** Within a category, a second tag can say more than the first. */
const FINER_KINDS: [category: Category, key: string, value: string, kind: string][] = [
  ['bar', 'bar', 'cocktail', 'Cocktail bar'],
  ['bar', 'cocktails', 'yes', 'Cocktail bar'],
  ['bar', 'bar', 'wine', 'Wine bar'],
  ['cafe', 'cuisine', 'tea', 'Tea house'],
  ['wellness', 'sport', 'yoga', 'Yoga studio'],
  ['wellness', 'sport', 'pilates', 'Pilates studio'],
  ['sports', 'sport', 'climbing', 'Climbing gym'],
  ['sports', 'sport', 'swimming', 'Swimming pool'],
  ['sports', 'sport', 'tennis', 'Tennis club'],
];

const VALUES = new Set<string | undefined>(ROWS.map(([, value]) => value));
const KEYS = new Set(ROWS.map(([key]) => key));

export function venueKindOf(tags: Tags): VenueKind | null {
  // Spares nearly every feature the walk through the table.
  if (!Object.keys(tags).some((key) => KEYS.has(key) && VALUES.has(tags[key]))) return null;
  const row = ROWS.find(([key, value]) => tags[key] === value);
  if (!row) return null;

  const [, , category, kind = null] = row;
  const finer = FINER_KINDS.find(([of, key, value]) => of === category && tags[key] === value);
  return { category, kind: finer?.[3] ?? kind };
}
