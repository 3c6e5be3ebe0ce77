import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { AREA_FORMAT, areaFiles, type AreaHeader } from '@domain/area-format';

import { addDetails, type Detailed } from '../details/add-details';
import type { Progress } from '../progress';
import { areaIdOf } from './area-id';
import { busyCenterOf, coverageOf } from './extent';
import { gazetteerOf } from './gazetteer';
import { replaceAreaFolder } from './replace-folder';
import type { AreaSource } from './source';

type Options = {
  /** The folder of areas. This area becomes a subfolder of it, named by its id. */
  outFolder: string;
  /** The path of a details sheet. */
  detailsSheet?: string;
  progress?: Progress;
};

export type WrittenArea = Detailed & { folder: string; header: AreaHeader };

function signOf(currency: string): string {
  const style = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const;
  const parts = new Intl.NumberFormat('en', style).formatToParts(1);
  return parts.find(({ type }) => type === 'currency')?.value ?? currency;
}

function headerOf({ facts, venues, names }: AreaSource): AreaHeader {
  return {
    format: AREA_FORMAT,
    id: areaIdOf(facts.name),
    ...facts,
    currencySign: signOf(facts.currency),
    importedAt: Date.now(),
    center: busyCenterOf(venues),
    coverage: coverageOf([...venues, ...names.flatMap((name) => name.course ?? [name])]),
  };
}

async function writeZipped(path: string, content: unknown): Promise<void> {
  await writeFile(path, await promisify(gzip)(JSON.stringify(content)));
}

/** Writes an area's folder. If anything fails, the area that was there stays as it was. */
export async function writeArea(source: AreaSource, options: Options): Promise<WrittenArea> {
  const header = headerOf(source);
  const folder = join(options.outFolder, header.id);

  return replaceAreaFolder(folder, async (fresh) => {
    const detailed = await addDetails(source, {
      sheetPath: options.detailsSheet,
      photoFolder: join(fresh, areaFiles.photos),
      progress: options.progress,
    });
    await Promise.all([
      writeZipped(join(fresh, areaFiles.venues), detailed.venues),
      writeZipped(join(fresh, areaFiles.gazetteer), gazetteerOf(source, header.coverage)),
      writeFile(join(fresh, areaFiles.header), `${JSON.stringify(header)}\n`),
    ]);
    return { ...detailed, folder, header };
  });
}
