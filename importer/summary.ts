import type { Venue } from '@domain/area-format';
import { categoryNames, categorySchema } from '@domain/categories';

import type { WrittenArea } from './area/write-area';
import { groupBy } from './group-by';
import type { SkipReason } from './osm/sites';

function row(label: string, figure: number | string): string {
  return `  ${label.padEnd(24)}${String(figure).padStart(7)}`;
}

function section(title: string, rows: string[]): string[] {
  return rows.length > 0 ? [title, ...rows, ''] : [];
}

export function summaryOf(area: WrittenArea, skipped: SkipReason[]): string {
  const { header, venues, folder, unusedRows } = area;
  const count = (test: (venue: Venue) => boolean): number => venues.filter(test).length;
  const share = (test: (venue: Venue) => boolean): string =>
    `${Math.round((100 * count(test)) / venues.length)}%`;

  return [
    `Wrote ${header.name} to ${folder}`,
    `Time zone ${header.zoneName}, currency ${header.currency}, data date ${header.dataDate ?? 'unknown'}`,
    '',
    ...section(
      'Places',
      categorySchema.options.map((category) =>
        row(
          categoryNames[category].many,
          count((venue) => venue.category === category),
        ),
      ),
    ),
    ...section(
      'Places with',
      Object.entries({
        hours: share(({ openingHours }) => openingHours !== null),
        'an address': share(({ address }) => address !== null),
        'a rating': share(({ rating }) => rating !== null),
        'a price': share(({ priceLevel }) => priceLevel !== null),
        photos: share(({ photos }) => photos.length > 0),
      }).map(([label, figure]) => row(label, figure)),
    ),
    ...section(
      'Skipped',
      [...groupBy(skipped, (reason) => reason)].map(([reason, all]) => row(reason, all.length)),
    ),
    ...section(
      'Sheet rows not used',
      unusedRows.map(({ line, id }) => `  line ${line}: ${id} is not a place in this area`),
    ),
    `${venues.length} places`,
  ].join('\n');
}
