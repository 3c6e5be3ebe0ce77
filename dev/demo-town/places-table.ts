import { readFileSync } from 'node:fs';
import { parse } from 'papaparse';
import { z } from 'zod';

import { categorySchema } from '@domain/categories';
import { featureSchema } from '@domain/place';

import { areaIdOf as slugOf } from '../../importer/area/area-id';
import type { MappedVenue } from '../../importer/area/source';
import { hoursByName, type HoursName } from './hours';
import { positionOf } from './street-map';
import { townFiles } from './town-files';

const words = z.string().transform((cell) => cell.split(' ').filter(Boolean));

const rowSchema = z.object({
  name: z.string(),
  category: categorySchema,
  kind: z.string().transform((cell) => cell || null),
  cuisines: words,
  address: z.string(),
  hours: z.enum(['', ...(Object.keys(hoursByName) as HoursName[])]),
  rating: z.string(),
  rating_count: z.string(),
  price: z.string(),
  features: words.pipe(z.array(featureSchema)),
  pictures: z.coerce.number(),
});
type Row = z.infer<typeof rowSchema>;

export type TownPlace = {
  /** What a map would know. */
  venue: MappedVenue;
  /** What an operator would type into the details sheet, under its column names. */
  details: Record<'id' | 'rating' | 'rating_count' | 'price' | 'hours', string>;
  pictureCount: number;
};

function placeOf(row: Row, index: number): TownPlace {
  const { hours, rating, rating_count, price, pictures, ...mapped } = row;
  const slug = slugOf(row.name);
  const id = `demo/${slug}`;
  // The places without pictures stand for the many real ones of which little is known.
  const isWellKnown = pictures > 0;
  return {
    venue: {
      ...mapped,
      ...positionOf(row.address),
      providerId: id,
      brand: null,
      openingHours: null,
      website: isWellKnown ? `https://example.com/${slug}` : null,
      // 555-0100 to 555-0199 are set aside for fiction.
      phone: isWellKnown ? `+1 541 555 0${100 + (index % 100)}` : null,
    },
    details: { id, rating, rating_count, price, hours: hours && hoursByName[hours] },
    pictureCount: pictures,
  };
}

export function readTownPlaces(): TownPlace[] {
  const { data } = parse(readFileSync(townFiles.table, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  return z.array(rowSchema).parse(data).map(placeOf);
}
