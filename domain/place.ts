import { z } from 'zod';

import { categorySchema } from './categories';
import { idSchema, instantSchema } from './fields';
import { pointSchema } from './geo';
import { weekHoursSchema } from './hours';
import { zoneSchema } from './zone';

export const featureSchema = z.enum(['vegetarian', 'vegan', 'outdoor-seating', 'step-free']);
export type Feature = z.infer<typeof featureSchema>;

/** A place as its card shows it. Whatever the data lacks is `null` or empty, never invented. */
export const placeSchema = pointSchema.extend({
  /** The provider's id with a hyphen for its slash: `node-123`. */
  id: idSchema,
  providerId: z.string(),
  areaId: idSchema,
  name: z.string(),
  category: categorySchema,
  /** Finer than the category, in words: "Pub", "Museum", "Ice cream shop". */
  kind: z.string().nullable(),
  /** OpenStreetMap's values, main one first: `pizza`, `steak_house`. */
  cuisines: z.array(z.string()),
  address: z.string().nullable(),
  /** Relative to the `placePhoto` function, so they outlive a change of the server's address. */
  photoUrls: z.array(z.string()),
  /** One for each photo, shown while it loads. */
  photoBlurhashes: z.array(z.string()),
  photoCredit: z.string().nullable(),
  rating: z.number().nullable(),
  ratingCount: z.number().nullable(),
  priceLevel: z.int().min(1).max(4).nullable(),
  hours: weekHoursSchema.nullable(),
  features: z.array(featureSchema),
  website: z.string().nullable(),
  phone: z.string().nullable(),
  fetchedAt: instantSchema,
});
export type Place = z.infer<typeof placeSchema>;

/** As much of a place as choosing its artwork takes. */
export const artworkSubjectSchema = placeSchema.pick({
  id: true,
  category: true,
  kind: true,
  cuisines: true,
});
export type ArtworkSubject = z.infer<typeof artworkSubjectSchema>;

/** What all the places of one imported area share. */
export const areaInfoSchema = z.object({
  id: idSchema,
  name: z.string(),
  zone: zoneSchema,
  currencySign: z.string(),
  /** `2017-12-04`, where the source says. */
  dataDate: z.string().nullable(),
  credit: z.string(),
  creditUrl: z.string().nullable(),
});
export type AreaInfo = z.infer<typeof areaInfoSchema>;

/** Somewhere a plan can be centred: a search result, the phone's position or a whole area. */
export const spotSchema = pointSchema.extend({
  kind: z.enum(['area', 'town', 'neighbourhood', 'street', 'address', 'venue']),
  label: z.string(),
  /** A second line that tells namesakes apart: "Pocitos, Montevideo". */
  detail: z.string(),
  area: areaInfoSchema,
});
export type Spot = z.infer<typeof spotSchema>;
