import { SECOND } from '@domain/durations';
import type { Point } from '@domain/geo';
import { dayOf, utcAsWallTime } from '@domain/wall-time';

import type { Progress } from '../progress';
import { readBlocks, type OsmElement, type Tags } from './elements';
import { Shapes } from './shapes';

/** A tagged element with those of its points that the extract holds, which may be none. */
export type MapFeature = Pick<OsmElement, 'type' | 'id'> & { tags: Tags; points: Point[] };

type Extract = { features: MapFeature[]; dataDate: string | null };

/** Reads the extract once, in whatever order it is, and keeps the features that are wanted. */
export async function readFeatures(
  path: string,
  isWanted: (tags: Tags) => boolean,
  progress?: Progress,
): Promise<Extract> {
  const shapes = new Shapes();
  const wanted: OsmElement[] = [];
  let dataDate: string | null = null;

  for await (const block of readBlocks(path, progress)) {
    for (const item of block) {
      if (item.type === undefined) {
        const seconds = item.osmosis_replication_timestamp;
        if (seconds > 0) dataDate = dayOf(utcAsWallTime(seconds * SECOND));
        continue;
      }
      shapes.add(item);
      if (item.tags && isWanted(item.tags)) wanted.push(item);
    }
  }

  const features = wanted.map((element) => ({
    type: element.type,
    id: element.id,
    tags: element.tags ?? {},
    points: shapes.pointsOf(element),
  }));
  return { features, dataDate };
}
