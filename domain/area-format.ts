import { z } from 'zod';

import { instantSchema } from './fields';
import { pointSchema } from './geo';
import { areaInfoSchema, placeSchema } from './place';

/** Raise it when an older server could not read the files, and keep reading the older formats. */
export const AREA_FORMAT = 1;

/** What an area's folder holds. */
export const areaFiles = {
  header: 'area.json',
  venues: 'venues.json.gz',
  gazetteer: 'gazetteer.json.gz',
  photos: 'photos',
} as const;

/** A patch of ground about a kilometre wide: its latitude, longitude and number of features. */
const patchSchema = z.tuple([z.number(), z.number(), z.number()]);
export type Patch = z.infer<typeof patchSchema>;

export const areaHeaderSchema = areaInfoSchema.omit({ zone: true }).extend({
  format: z.literal(AREA_FORMAT),
  zoneName: z.string(),
  /** ISO 3166: `UY`. It chooses the public holidays and the order of an address. */
  countryCode: z.string().nullable(),
  /** ISO 4217: `UYU`. */
  currency: z.string(),
  importedAt: instantSchema,
  /** Where its venues are thickest. */
  center: pointSchema,
  coverage: z.array(patchSchema),
});
export type AreaHeader = z.infer<typeof areaHeaderSchema>;

/** A photo is named by a digest of its content, so a name never comes to mean another picture. */
export const photoFileSchema = z.string().regex(/^[0-9a-f]{20}\.webp$/);

const photoSchema = z.object({ file: photoFileSchema, blurhash: z.string() });
export type Photo = z.infer<typeof photoSchema>;

/** A place as it is stored. The server makes a card of it for a given week. */
export const venueSchema = placeSchema
  .omit({
    id: true,
    areaId: true,
    photoUrls: true,
    photoBlurhashes: true,
    hours: true,
    fetchedAt: true,
  })
  .extend({
    brand: z.string().nullable(),
    /** In OpenStreetMap's syntax: `Mo-Fr 09:00-17:00; PH off`. */
    openingHours: z.string().nullable(),
    photos: z.array(photoSchema),
  });
export type Venue = z.infer<typeof venueSchema>;

export const gazetteerEntrySchema = pointSchema.extend({
  kind: z.enum(['town', 'neighbourhood', 'street', 'venue']),
  name: z.string(),
  /** The neighbourhoods and towns that it lies in or runs through. */
  within: z.array(z.string()),
  /** For a neighbourhood or town whose name reaches less far than is usual for its kind. */
  reachKm: z.number().optional(),
  /** A street's house numbers, as `packHouses` writes them. */
  houses: z.string().optional(),
});
export type GazetteerEntry = z.infer<typeof gazetteerEntrySchema>;

/** Neighbourhoods and towns are mapped as points. This is how far each name is taken to reach. */
export const localityReachKm = { neighbourhood: 2, town: 15 } as const;

export function placeIdOf({ providerId }: Pick<Venue, 'providerId'>): string {
  return providerId.replace('/', '-');
}
