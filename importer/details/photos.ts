import { encode } from 'blurhash';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import type { Photo } from '@domain/area-format';

import { ImportError } from '../import-error';

/** Fills a card on a large phone at three pixels to the point. */
const LONGEST_SIDE = 1440;
const BLUR_SIDE = 32;

function pathOf(name: string, sheetFolder: string): string {
  return resolve(sheetFolder, name.replaceAll('\\', '/'));
}

/** The files that a `photos` cell lists. A comma parts two names, unless a file's name has it. */
export function photoNamesIn(cell: string, sheetFolder: string): string[] {
  return cell
    .split(/\s*[;|\n]\s*/)
    .flatMap((name) => (existsSync(pathOf(name, sheetFolder)) ? name : name.split(/\s*,\s*/)))
    .filter(Boolean);
}

async function convert(path: string): Promise<{ webp: Buffer; blurhash: string }> {
  // Most imports have no photos, and need not wait for this to load.
  const { default: sharp } = await import('sharp');

  // sharp drops all metadata, the camera's position included, unless told to keep it.
  const webp = await sharp(path, { autoOrient: true })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer();
  const pixels = await sharp(webp)
    .resize(BLUR_SIDE, BLUR_SIDE, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { webp, blurhash: encode(new Uint8ClampedArray(pixels), BLUR_SIDE, BLUR_SIDE, 4, 3) };
}

export async function importPhoto(
  name: string,
  sheetFolder: string,
  photoFolder: string,
): Promise<Photo> {
  if (/^https?:/i.test(name)) throw new ImportError(`photo "${name}" must be a local file`);
  const path = pathOf(name, sheetFolder);
  if (!existsSync(path)) throw new ImportError(`photo "${name}" is not at ${path}`);

  const { webp, blurhash } = await convert(path).catch((cause: unknown) => {
    throw new ImportError(`photo "${name}" is not a readable JPEG, PNG or WebP file`, { cause });
  });
  const file = `${createHash('sha256').update(webp).digest('hex').slice(0, 20)}.webp`;
  await mkdir(photoFolder, { recursive: true });
  await writeFile(join(photoFolder, file), webp);
  return { file, blurhash };
}
