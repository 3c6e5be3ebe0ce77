import { dirname } from 'node:path';

import type { Photo, Venue } from '@domain/area-format';
import { loadRulesReader } from '@domain/opening-rules';

import type { AreaSource, MappedVenue } from '../area/source';
import { ImportError } from '../import-error';
import type { Progress } from '../progress';
import { detailsSchema, type Details } from './details-schema';
import { importPhoto, photoNamesIn } from './photos';
import { readSheetRows, type SheetRow } from './sheet-rows';

// A deck of 60 cards has to fit in one Firestore document.
const MAX_PHOTOS = 10;

type Options = { sheetPath?: string; photoFolder: string; progress?: Progress };

export type Detailed = {
  venues: Venue[];
  /** Rows about places that the area lacks, as happens when one closes between two imports. */
  unusedRows: { line: number; id: string }[];
};

function detailsOf({ cells, fault }: SheetRow): Details {
  if (fault !== null) throw new ImportError(fault);
  const parsed = detailsSchema.safeParse(cells);
  if (parsed.success) return parsed.data;

  const causes = parsed.error.issues.map(({ path, message }) => {
    const column = path[0] as keyof Details;
    return [column, JSON.stringify(cells[column]), message].filter(Boolean).join(' ');
  });
  throw new ImportError(causes.join('; '));
}

async function photosOf(cell: string, sheetPath: string, photoFolder: string): Promise<Photo[]> {
  const names = photoNamesIn(cell, dirname(sheetPath));
  if (names.length > MAX_PHOTOS) throw new ImportError(`it has more than ${MAX_PHOTOS} photos`);

  const photos = names.map((name) => importPhoto(name, dirname(sheetPath), photoFolder));
  // None may still be writing when a failure has the folder removed.
  await Promise.allSettled(photos);
  return Promise.all(photos);
}

function detailed(venue: MappedVenue, details?: Details, photos: Photo[] = []): Venue {
  return {
    rating: details?.rating ?? null,
    // A card shows no "0 ratings".
    ratingCount: details?.rating_count || null,
    priceLevel: details?.price ?? null,
    photos,
    photoCredit: photos.length > 0 ? (details?.photo_credit ?? null) : null,
    ...venue,
    openingHours: details?.hours ?? venue.openingHours,
  };
}

/** Adds what the sheet knows to the venues, or fails with the line and cause of every bad row. */
export async function addDetails(
  { venues, facts: { countryCode } }: AreaSource,
  { sheetPath, photoFolder, progress }: Options,
): Promise<Detailed> {
  if (sheetPath === undefined)
    return { venues: venues.map((venue) => detailed(venue)), unusedRows: [] };

  const rows = await readSheetRows(sheetPath);
  const readRules = await loadRulesReader();
  const byId = new Map(venues.map((venue) => [venue.providerId, venue]));
  const fromSheet = new Map<MappedVenue, Venue>();
  const linesById = new Map<string, number>();
  const problems: string[] = [];

  for (const [index, row] of rows.entries()) {
    progress?.('Adding details', index / rows.length);
    try {
      const details = detailsOf(row);
      const earlier = linesById.get(details.id);
      if (earlier) throw new ImportError(`${details.id} is on line ${earlier} too`);
      linesById.set(details.id, row.line);

      const venue = byId.get(details.id);
      if (!venue) continue;
      if (details.hours && !readRules(details.hours, { ...venue, countryCode })) {
        throw new ImportError(`hours "${details.hours}" must look like Mo-Fr 09:00-17:00`);
      }
      const photos = await photosOf(details.photos ?? '', sheetPath, photoFolder);
      fromSheet.set(venue, detailed(venue, details, photos));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      problems.push(`${sheetPath}, line ${row.line}: ${error.message}.`);
    }
  }
  if (problems.length > 0) throw new ImportError(problems.join('\n'));

  const unused = [...linesById].filter(([id]) => !byId.has(id));
  return {
    venues: venues.map((venue) => fromSheet.get(venue) ?? detailed(venue)),
    unusedRows: unused.map(([id, line]) => ({ id, line })),
  };
}
