import anyAscii from 'any-ascii';
import { createHash } from 'node:crypto';

const MAX_LENGTH = 60;

/** "São Paulo" is `sao-paulo`. A name with nothing to spell in ASCII goes by its digest. */
export function areaIdOf(name: string): string {
  const words = anyAscii(name)
    .toLowerCase()
    .replace(/['`]/g, '')
    .match(/[a-z0-9]+/g);
  if (words) return words.join('-').slice(0, MAX_LENGTH);
  return `area-${createHash('sha256').update(name).digest('hex').slice(0, 8)}`;
}
