import { distanceKm, type Point } from '@domain/geo';

export function meanPoint(points: Point[]): Point {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
  };
}

/** The one nearest to their mean, which for a curved street lies off the street. */
export function middlePoint(points: Point[]): Point {
  const mean = meanPoint(points);
  return points.reduce((best, point) =>
    distanceKm(mean, point) < distanceKm(mean, best) ? point : best,
  );
}

const CELLS_PER_DEGREE = 100;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;

/** The number of the point's cell in a grid whose cells are about a kilometre high. */
export function cellOf({ lat, lng }: Point): number {
  return Math.floor(lat * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.floor(lng * CELLS_PER_DEGREE);
}

/** A cell and the eight that touch it. */
export function cellsAround(cell: number): number[] {
  const column = [cell - CELLS_PER_ROW, cell, cell + CELLS_PER_ROW];
  return column.flatMap((middle) => [middle - 1, middle, middle + 1]);
}
