import { createHash } from 'node:crypto';

/** From 0 up to 1, like `Math.random`. */
export type Random = () => number;

export function seededRandom(seed: string): Random {
  let draws = 0;
  return () => createHash('sha256').update(`${seed}/${draws++}`).digest().readUInt32BE() / 2 ** 32;
}
