import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { unparse } from 'papaparse';

import type { MappedVenue } from '../area/source';
import { ImportError } from '../import-error';
import { DETAIL_COLUMNS } from './sheet-rows';

// Without it, Excel reads the file in the computer's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

export function refuseExistingSheet(path: string): void {
  if (existsSync(path)) {
    throw new ImportError(`${path} exists already. Give the starter sheet another name.`);
  }
}

/** A details sheet with a row for each venue, ready to fill in. It never replaces a file. */
export async function writeStarterSheet(path: string, venues: MappedVenue[]): Promise<void> {
  const { compare } = new Intl.Collator('en');
  const data = venues
    .map(({ providerId, name, category, address }) => ({ id: providerId, name, category, address }))
    .sort((one, other) => compare(one.name, other.name));
  const fields = ['id', 'name', 'category', 'address', ...DETAIL_COLUMNS];
  const text = unparse({ fields, data }, { escapeFormulae: true, quotes: true });

  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, `${BYTE_ORDER_MARK}${text}\r\n`, { flag: 'wx' });
}
