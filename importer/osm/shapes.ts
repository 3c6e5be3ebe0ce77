import type { Point } from '@domain/geo';

import type { OsmElement } from './elements';
import { RowsById } from './rows-by-id';

/** Remembers every node and way of an extract, so as to give any element's points afterwards. */
export class Shapes {
  private readonly nodes = new RowsById();
  private readonly ways = new RowsById();

  add(element: OsmElement): void {
    if (element.type === 'node') this.nodes.add(element.id, [element.lat, element.lon]);
    if (element.type === 'way') this.ways.add(element.id, element.refs);
  }

  /** Those of the element's points that the extract holds. */
  pointsOf(element: OsmElement): Point[] {
    if (element.type === 'node') return [{ lat: element.lat, lng: element.lon }];
    if (element.type === 'way') return this.locate(element.refs);
    return element.members.flatMap(({ type, ref }) => {
      if (type === 'relation') return [];
      return this.locate(type === 'node' ? [ref] : this.ways.get(ref));
    });
  }

  private locate(nodeIds: number[]): Point[] {
    // A closed way ends on its first node, which must not count twice towards its middle.
    const isClosed = nodeIds.length > 1 && nodeIds[0] === nodeIds.at(-1);
    const points: Point[] = [];
    for (const id of isClosed ? nodeIds.slice(1) : nodeIds) {
      const [lat, lng] = this.nodes.get(id);
      if (lat !== undefined && lng !== undefined) points.push({ lat, lng });
    }
    return points;
  }
}
