import { NumberList } from './number-list';

/** Does the job of a `Map<number, number[]>` in a fraction of its memory. Add all, then get. */
export class RowsById {
  private readonly ids = new NumberList();
  private readonly ends = new NumberList();
  private readonly values = new NumberList();
  private rowsInIdOrder: Uint32Array | undefined;

  add(id: number, row: number[]): void {
    for (const value of row) this.values.push(value);
    this.ids.push(id);
    this.ends.push(this.values.length);
  }

  /** Empty for an unknown id. */
  get(id: number): number[] {
    const row = this.find(id);
    const values: number[] = [];
    if (row === undefined) return values;
    const start = row === 0 ? 0 : this.ends.at(row - 1);
    for (let index = start; index < this.ends.at(row); index += 1) {
      values.push(this.values.at(index));
    }
    return values;
  }

  private find(id: number): number | undefined {
    const rows = (this.rowsInIdOrder ??= this.sortRows());
    let low = 0;
    let high = rows.length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const row = rows[middle] ?? NaN;
      const found = this.ids.at(row);
      if (found === id) return row;
      if (found < id) low = middle + 1;
      else high = middle - 1;
    }
    return undefined;
  }

  private sortRows(): Uint32Array {
    const { ids } = this;
    const rows = new Uint32Array(ids.length).map((_, row) => row);
    const isInOrder = rows.every((row) => row === 0 || ids.at(row - 1) <= ids.at(row));
    return isInOrder ? rows : rows.sort((one, other) => ids.at(one) - ids.at(other));
  }
}
