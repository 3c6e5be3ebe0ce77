import type { Point } from './geo';

export type House = Point & { number: string };

/** About a metre each. */
const STEPS_PER_DEGREE = 100_000;

const NUMBER_FIRST = new Set('AU CA FR GB HK IE IN LU MC MY NZ PH SG TH US VN ZA'.split(' '));

/** "12 Rue de Nemours" or "Avenida Brasil 2500", as the country writes it. */
export function streetAddress(street: string, number: string, countryCode: string | null): string {
  const numberFirst = countryCode === null || NUMBER_FIRST.has(countryCode);
  return numberFirst ? `${number} ${street}` : `${street} ${number}`;
}

function steps(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE);
}

/** Drops the digits that are finer than a metre. */
export function roundedPoint({ lat, lng }: Point): Point {
  return { lat: steps(lat) / STEPS_PER_DEGREE, lng: steps(lng) / STEPS_PER_DEGREE };
}

/**
 * A line for each house: its steps north and east of the house before, then its number. As one
 * string, a city's houses cost little to load and keep, and only the streets found are unpacked.
 */
export function packHouses(houses: House[]): string {
  return houses
    .map(({ lat, lng, number }, index) => {
      const before = houses[index - 1] ?? { lat: 0, lng: 0 };
      return [steps(lat) - steps(before.lat), steps(lng) - steps(before.lng), number].join('\t');
    })
    .join('\n');
}

export function unpackHouses(packed: string): House[] {
  let north = 0;
  let east = 0;
  return packed.split('\n').map((line) => {
    const [stepsNorth, stepsEast, number = ''] = line.split('\t');
    north += Number(stepsNorth);
    east += Number(stepsEast);
    return { number, lat: north / STEPS_PER_DEGREE, lng: east / STEPS_PER_DEGREE };
  });
}
