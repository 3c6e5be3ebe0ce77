import type { Point } from '@domain/geo';

/** A node takes three slots: its id, latitude and longitude. */
const SLOTS = 3;

/** Where every node of an extract lies. There are millions, too many for a `Map` of objects. */
export class NodePositions {
  private slots = new Float64Array(SLOTS * 1024);
  private count = 0;
  private isSorted = true;

  add(id: number, lat: number, lng: number): void {
    const start = this.count * SLOTS;
    if (start === this.slots.length) {
      const larger = new Float64Array(2 * start);
      larger.set(this.slots);
      this.slots = larger;
    }
    if (id < this.idAt(this.count - 1)) this.isSorted = false;
    this.slots[start] = id;
    this.slots[start + 1] = lat;
    this.slots[start + 2] = lng;
    this.count += 1;
  }

  get(id: number): Point | undefined {
    if (!this.isSorted) this.sort();
    let low = 0;
    let high = this.count - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      if (this.idAt(middle) === id) return this.pointAt(middle);
      if (this.idAt(middle) < id) low = middle + 1;
      else high = middle - 1;
    }
    return undefined;
  }

  private idAt(index: number): number {
    return this.slots[index * SLOTS] ?? NaN;
  }

  private pointAt(index: number): Point {
    const start = index * SLOTS;
    return { lat: this.slots[start + 1] ?? NaN, lng: this.slots[start + 2] ?? NaN };
  }

  private sort(): void {
    const order = Uint32Array.from({ length: this.count }, (_, index) => index);
    order.sort((one, other) => this.idAt(one) - this.idAt(other));
    const sorted = new Float64Array(this.slots.length);
    order.forEach((from, to) => {
      sorted.set(this.slots.subarray(from * SLOTS, (from + 1) * SLOTS), to * SLOTS);
    });
    this.slots = sorted;
    this.isSorted = true;
  }
}
