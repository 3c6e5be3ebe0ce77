import type { Patch } from '@domain/area-format';
import { COVERAGE_REACH_KM } from '@domain/coverage';
import { finderOf } from '@domain/finder';
import type { Point } from '@domain/geo';
import { roundedPoint } from '@domain/houses';

import { cellOf, meanPoint } from '../geometry';
import { groupBy } from '../group-by';

// Features are strays when fewer than this many, and less than this share of all, lie together.
const STRAY_COUNT = 10;
const STRAY_SHARE = 0.01;
const CENTER_REACH_KM = 1;

type Cluster = Point & { own: number; withNeighbours: number };

function clustersOf(points: Point[], reachKm: number): Cluster[] {
  const cells = [...groupBy(points, cellOf).values()].map((inCell) => ({
    ...roundedPoint(meanPoint(inCell)),
    own: inCell.length,
  }));
  const cellsNear = finderOf(cells);
  return cells.map((cell) => ({
    ...cell,
    withNeighbours: cellsNear(cell, reachKm).reduce((sum, { own }) => sum + own, 0),
  }));
}

/** The ground that the features cover, without strays such as the far end of a cropped road. */
export function coverageOf(features: Point[]): Patch[] {
  const least = Math.min(STRAY_COUNT, features.length * STRAY_SHARE);
  return clustersOf(features, COVERAGE_REACH_KM)
    .filter(({ withNeighbours }) => withNeighbours >= least)
    .map(({ lat, lng, own }) => [lat, lng, own]);
}

export function busyCenterOf(venues: Point[]): Point {
  const weightOf = ({ own, withNeighbours }: Cluster): number => own + withNeighbours;
  const { lat, lng } = clustersOf(venues, CENTER_REACH_KM).reduce((best, cluster) =>
    weightOf(cluster) > weightOf(best) ? cluster : best,
  );
  return { lat, lng };
}
