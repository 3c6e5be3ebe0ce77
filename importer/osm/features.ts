import { SECOND } from '@domain/durations';
import type { Point } from '@domain/geo';
import { dayOf, utcAsWallTime } from '@domain/wall-time';

import type { Progress } from '../progress';
import { readBlocks, type OsmElement, type Tags } from './elements';
import { NodePositions } from './node-positions';

/** A tagged element with those of its points that the extract holds, which may be none. */
export type MapFeature = Pick<OsmElement, 'type' | 'id'> & { tags: Tags; points: Point[] };

type Extract = { features: MapFeature[]; dataDate: string | null };

/** Reads the extract once, in whatever order it is, and keeps the features that are wanted. */
export async function readFeatures(
  path: string,
  isWanted: (tags: Tags) => boolean,
  progress?: Progress,
): Promise<Extract> {
  const nodes = new NodePositions();
  const nodesOfWays = new Map<number, number[]>();
  const wanted: OsmElement[] = [];
  let dataDate: string | null = null;

  for await (const block of readBlocks(path, progress)) {
    for (const item of block) {
      if (item.type === undefined) {
        const seconds = item.osmosis_replication_timestamp;
        if (seconds > 0) dataDate = dayOf(utcAsWallTime(seconds * SECOND));
        continue;
      }
      if (item.type === 'node') nodes.add(item.id, item.lat, item.lon);
      if (item.type === 'way') nodesOfWays.set(item.id, item.refs);
      if (item.tags && isWanted(item.tags)) wanted.push(item);
    }
  }

  const located = (ids: number[]): Point[] =>
    ids.map((id) => nodes.get(id)).filter((point) => point !== undefined);
  // A closed way ends on its first node, which must not count twice towards its middle.
  const outline = (ids: number[] = []): Point[] =>
    located(ids.length > 1 && ids[0] === ids.at(-1) ? ids.slice(1) : ids);

  function pointsOf(element: OsmElement): Point[] {
    if (element.type === 'node') return [{ lat: element.lat, lng: element.lon }];
    if (element.type === 'way') return outline(element.refs);
    return element.members.flatMap(({ type, ref }) => {
      if (type === 'node') return located([ref]);
      return type === 'way' ? outline(nodesOfWays.get(ref)) : [];
    });
  }

  const features = wanted.map((element) => ({
    type: element.type,
    id: element.id,
    tags: element.tags ?? {},
    points: pointsOf(element),
  }));
  return { features, dataDate };
}
