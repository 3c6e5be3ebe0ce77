import { open } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';

import { ImportError } from '../import-error';
import type { Progress } from '../progress';

export type Tags = Partial<Record<string, string>>;

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: 'node' | 'way' | 'relation'; ref: number }[] }
);

type FileHeader = { type?: undefined; osmosis_replication_timestamp: number };
type Block = (OsmElement | FileHeader)[];

const SIGNATURE = 'OSMHeader';
const SIGNATURE_WITHIN_BYTES = 32;

/** The file's header and then its elements, a block at a time. */
export async function* readBlocks(path: string, progress?: Progress): AsyncGenerator<Block> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    if (size === 0) throw new ImportError(`${path} is empty.`);
    const { buffer } = await file.read({ length: SIGNATURE_WITHIN_BYTES, position: 0 });
    if (!buffer.includes(SIGNATURE)) {
      throw new ImportError(`${path} is not an OpenStreetMap extract in the .osm.pbf format.`);
    }

    // Fed by hand: the parser throws from `write`, where a pipe would leave it uncaught.
    const parser = new OSMTransform();
    const chunks = file.createReadStream({ start: 0 });
    try {
      for await (const chunk of chunks) {
        parser.write(chunk);
        while (parser.readableLength > 0) yield parser.read() as Block;
        progress?.('Reading the extract', chunks.bytesRead / size);
      }
      await finished(parser.end().resume());
    } catch (cause) {
      throw new ImportError(`${path} is cut short or damaged. Download it again.`, { cause });
    }
  } finally {
    await file.close();
  }
}
