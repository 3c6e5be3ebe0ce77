import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { categorySchema } from '@domain/categories';

import { createCatalog } from '../../functions/src/places/catalog';
import { runImport } from '../../importer/run-import';
import { encodeExtract, node, ORIGIN } from './osm-extract';

/** A Monday. */
const NOW = Date.parse('2027-01-11T12:00:00Z');

let folder;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'yeswhere-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

/** A path in this test's own folder. */
export function scratch(...names) {
  return join(folder, ...names);
}

export function scratchFile(name, content) {
  writeFileSync(scratch(name), content);
  return scratch(name);
}

export function restaurant(name, point = ORIGIN, tags = {}, id = undefined) {
  return node({ amenity: 'restaurant', name, ...tags }, point, id);
}

/** Imports a file as the area "Testville", unless the flags name another. Gives the summary. */
export function importFile(path, ...flags) {
  return runImport([path, '--name', 'Testville', '--out', scratch('areas'), ...flags]);
}

export function importArea(elements, ...flags) {
  return importFile(scratchFile('extract.osm.pbf', encodeExtract(elements)), ...flags);
}

/** A newly started server's view of what this test has imported. */
export function catalog(now = NOW) {
  return createCatalog([scratch('areas')], () => now);
}

/** Every type within 25 km of the origin, unless `choices` say otherwise. */
export function deck(choices = {}, excludedPlaceIds = []) {
  const everything = { center: ORIGIN, radiusKm: 25, activityTypes: categorySchema.options };
  return catalog().buildDeck({ ...everything, scheduledFor: null, ...choices }, excludedPlaceIds);
}

/** Imports the elements, and gives the cards that the server makes of them. */
export async function cardsFrom(elements, ...flags) {
  await importArea(elements, ...flags);
  return (await deck({ center: catalog().centers()[0] })).places;
}

export function namesOf(places) {
  return places.map(({ name }) => name);
}
