import { z } from 'zod';

export const categorySchema = z.enum([
  'restaurant',
  'bar',
  'cafe',
  'dessert',
  'nightlife',
  'winery',
  'outdoor',
  'entertainment',
  'arts',
  'sports',
  'shopping',
  'wellness',
]);
export type Category = z.infer<typeof categorySchema>;

/** `many` names the kind of place on a chip; `one` describes a place that has no finer `kind`. */
export const categoryNames: Record<Category, { many: string; one: string }> = {
  restaurant: { many: 'Restaurants', one: 'Restaurant' },
  bar: { many: 'Bars', one: 'Bar' },
  cafe: { many: 'Cafés', one: 'Café' },
  dessert: { many: 'Desserts', one: 'Desserts' },
  nightlife: { many: 'Nightlife', one: 'Nightlife' },
  winery: { many: 'Wineries and breweries', one: 'Winery or brewery' },
  outdoor: { many: 'Outdoor spots', one: 'Outdoor spot' },
  entertainment: { many: 'Entertainment', one: 'Entertainment' },
  arts: { many: 'Arts and culture', one: 'Arts and culture' },
  sports: { many: 'Sports and games', one: 'Sports and games' },
  shopping: { many: 'Shopping', one: 'Shop' },
  wellness: { many: 'Wellness', one: 'Wellness' },
};
