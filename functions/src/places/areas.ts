import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

import { AREA_FORMAT, areaFiles, areaHeaderSchema, type AreaHeader } from '@domain/area-format';
import { COVERAGE_REACH_KM, featuresAround } from '@domain/coverage';
import type { Point } from '@domain/geo';

export type Area = AreaHeader & { folder: string };

const versionedSchema = z.looseObject({ format: z.unknown() });

function readArea(folder: string): Area {
  const text = readFileSync(join(folder, areaFiles.header), 'utf8');
  const header = versionedSchema.parse(JSON.parse(text));
  if (header.format !== AREA_FORMAT) {
    throw new Error(
      `${folder} has area format ${String(header.format)}, and this server reads format ` +
        `${AREA_FORMAT}. Update the server, or import the area again.`,
    );
  }
  return { ...areaHeaderSchema.parse(header), folder };
}

/** Reads only each area's small header. */
export function readAreas(dataFolders: string[]): Area[] {
  return dataFolders
    .filter((dataFolder) => existsSync(dataFolder))
    .flatMap((dataFolder) => readdirSync(dataFolder).map((name) => join(dataFolder, name)))
    .filter((folder) => existsSync(join(folder, areaFiles.header)))
    .map(readArea);
}

export function countryOf({ countryCode }: Area): string {
  if (countryCode === null) return '';
  return new Intl.DisplayNames('en', { type: 'region' }).of(countryCode) ?? '';
}

/** Of the areas that cover a point, the one that knows its surroundings best. */
export function areaAt(areas: Area[], point: Point): Area | undefined {
  return areas
    .map((area) => ({ area, features: featuresAround(area.coverage, point) }))
    .filter(({ features }) => features > 0)
    .sort((one, other) => other.features - one.features)[0]?.area;
}

/** The other areas that a circle reaches into. A plan has one clock and one currency. */
export function neighboursOf(home: Area, areas: Area[], center: Point, radiusKm: number): Area[] {
  return areas.filter(
    (area) =>
      area !== home &&
      area.zoneName === home.zoneName &&
      area.currency === home.currency &&
      featuresAround(area.coverage, center, radiusKm + COVERAGE_REACH_KM) > 0,
  );
}
