import { createHash } from 'node:crypto';

/** An id that is the same for the same parts, and gives none of them away. */
export function fingerprint(parts: string[]): string {
  return createHash('sha256').update(parts.join('/')).digest('hex').slice(0, 24);
}
