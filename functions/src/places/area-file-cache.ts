import { LRUCache } from 'lru-cache';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { Area } from './areas';

/** Of unzipped JSON, for each kind of file. `WITH_PLACES` declares the memory that this takes. */
const MAX_BYTES = 40 * 1024 * 1024;

/**
 * Loads one of an area's files when it is first needed, and forgets the least used when too many
 * are held. It reads synchronously, so that simultaneous calls never hold two copies.
 */
export function areaFileCache<Content extends object>(
  fileName: string,
  prepare: (json: unknown, area: Area) => Content,
): (area: Area) => Content {
  const cache = new LRUCache<Area, Content>({ maxSize: MAX_BYTES });

  return (area) => {
    const held = cache.get(area);
    if (held) return held;

    const bytes = gunzipSync(readFileSync(join(area.folder, fileName)));
    const content = prepare(JSON.parse(bytes.toString()), area);
    cache.set(area, content, { size: Math.min(bytes.length, MAX_BYTES) });
    return content;
  };
}
