import type { Point } from '@domain/geo';
import { roundedPoint, streetAddress } from '@domain/houses';

import type { MappedName } from '../../importer/area/source';
import { middlePoint } from '../../importer/geometry';
import { TOWN_CENTER } from './port-alder';

const METRES_PER_DEGREE = 111_195;
const METRES_PER_HOUSE = 10;
const RADIANS = Math.PI / 180;

/** Metres from the town's centre. */
type Offset = { east: number; north: number };
/** A straight line from its offset, on a compass bearing. */
type Street = Offset & { name: string; bearing: number; houseCount: number };

const neighbourhoods: (Offset & { name: string })[] = [
  { name: 'Old Harbour', east: 0, north: 0 },
  { name: 'Market Hill', east: 1000, north: 1000 },
  { name: 'Cannery Flats', east: 1100, north: -1000 },
  { name: 'Heron Hill', east: 350, north: 2100 },
  { name: 'The Dunes', east: -1000, north: 1500 },
  { name: 'Orchard Valley', east: 4300, north: 2400 },
];

const streets: Street[] = [
  { name: 'Quay Street', east: 60, north: -40, bearing: 120, houseCount: 120 },
  { name: 'Netmakers Lane', east: 0, north: 270, bearing: 0, houseCount: 80 },
  { name: 'Signal Street', east: 560, north: 0, bearing: 90, houseCount: 60 },
  { name: 'Chandler Row', east: -200, north: 380, bearing: 335, houseCount: 80 },
  { name: 'Ropewalk', east: -300, north: -400, bearing: 200, houseCount: 100 },
  { name: 'Cannery Road', east: 300, north: -450, bearing: 150, houseCount: 100 },
  { name: 'Market Street', east: 350, north: 450, bearing: 45, houseCount: 100 },
  { name: 'Alder Avenue', east: 700, north: 200, bearing: 60, houseCount: 240 },
  { name: 'Foundry Way', east: 1100, north: -700, bearing: 110, houseCount: 100 },
  { name: 'Heron Hill Road', east: 200, north: 1300, bearing: 10, houseCount: 140 },
  { name: 'Dune Drive', east: -800, north: 600, bearing: 350, houseCount: 140 },
  { name: 'Orchard Road', east: 2800, north: 1500, bearing: 60, houseCount: 360 },
];

function pointAt({ east, north }: Offset): Point {
  return roundedPoint({
    lat: TOWN_CENTER.lat + north / METRES_PER_DEGREE,
    lng: TOWN_CENTER.lng + east / (METRES_PER_DEGREE * Math.cos(TOWN_CENTER.lat * RADIANS)),
  });
}

function mapStreet({ name, east, north, bearing, houseCount }: Street): MappedName {
  const houses = Array.from({ length: houseCount }, (_, index) => {
    const along = (index + 1) * METRES_PER_HOUSE;
    const door = pointAt({
      east: east + along * Math.sin(bearing * RADIANS),
      north: north + along * Math.cos(bearing * RADIANS),
    });
    return { number: String(index + 1), ...door };
  });
  return { kind: 'street', name, ...middlePoint(houses), houses, course: houses };
}

/** Everything that location search can find, the venues aside. */
export const mappedNames: MappedName[] = [
  { kind: 'town', name: 'Port Alder', ...TOWN_CENTER },
  ...neighbourhoods.map(({ name, ...offset }) => ({
    kind: 'neighbourhood' as const,
    name,
    ...pointAt(offset),
  })),
  ...streets.map(mapStreet),
];

const doors = new Map(
  mappedNames.flatMap(({ name, houses = [] }) =>
    houses.map(({ number, ...door }) => [streetAddress(name, number, 'US'), door] as const),
  ),
);

/** Takes "18 Netmakers Lane" or "Near 4 Signal Street". */
export function positionOf(address: string): Point {
  const door = doors.get(address.replace(/^Near /, ''));
  if (!door) throw new Error(`Port Alder has no such address as "${address}".`);
  return door;
}
