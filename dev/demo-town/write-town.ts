// Imports Port Alder as an operator would a real town: a map, a details sheet and its pictures.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { unparse } from 'papaparse';

import { placeIdOf } from '@domain/area-format';

import type { AreaFacts } from '../../importer/area/source';
import { writeArea } from '../../importer/area/write-area';
import { drawPictures } from './pictures';
import { readTownPlaces, type TownPlace } from './places-table';
import { mappedNames } from './street-map';
import { townFiles } from './town-files';

const facts: AreaFacts = {
  name: 'Port Alder',
  zoneName: 'America/Los_Angeles',
  countryCode: 'US',
  currency: 'USD',
  dataDate: null,
  credit: 'Port Alder and its places are fictional',
  creditUrl: null,
};

function writePictures(place: TownPlace, folder: string): string[] {
  return drawPictures(place).map((picture, index) => {
    const name = `${placeIdOf(place.venue)}-${index + 1}.svg`;
    writeFileSync(join(folder, name), picture);
    return name;
  });
}

function writeDetailsSheet(places: TownPlace[], folder: string): string {
  const rows = places.map((place) => ({
    ...place.details,
    photos: writePictures(place, folder).join(';'),
    photo_credit: 'Yeswhere illustration',
  }));
  const path = join(folder, 'details.csv');
  writeFileSync(path, unparse(rows));
  return path;
}

async function writeTown(): Promise<void> {
  const places = readTownPlaces();
  const sheetFolder = mkdtempSync(join(tmpdir(), 'port-alder-'));
  try {
    await writeArea(
      { facts, venues: places.map(({ venue }) => venue), names: mappedNames },
      { outFolder: dirname(townFiles.area), detailsSheet: writeDetailsSheet(places, sheetFolder) },
    );
  } finally {
    rmSync(sheetFolder, { recursive: true });
  }
}

void writeTown();
