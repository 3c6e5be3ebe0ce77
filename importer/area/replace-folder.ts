import { existsSync, renameSync, rmSync } from 'node:fs';
import { mkdir, mkdtemp, readdir } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { areaFiles, photoFileSchema } from '@domain/area-format';

import { ImportError } from '../import-error';

const OWN_NAMES: string[] = [...Object.values(areaFiles), '.DS_Store', 'Thumbs.db'];

async function refuseOtherFiles(folder: string): Promise<void> {
  const paths = existsSync(folder) ? await readdir(folder, { recursive: true }) : [];
  const other = paths.find(
    (path) =>
      !OWN_NAMES.includes(basename(path)) && !photoFileSchema.safeParse(basename(path)).success,
  );
  if (other !== undefined) {
    throw new ImportError(
      `Importing replaces ${folder}, which holds ${other}. Move that, or choose another --out.`,
    );
  }
}

function swap(fresh: string, folder: string, retired: string): void {
  if (existsSync(folder)) renameSync(folder, retired);
  try {
    renameSync(fresh, folder);
  } catch (error) {
    if (existsSync(retired)) renameSync(retired, folder);
    throw error;
  }
}

/** Lets `fill` write a hidden folder, which takes the area's place only once it is complete. */
export async function replaceAreaFolder<Result>(
  folder: string,
  fill: (fresh: string) => Promise<Result>,
): Promise<Result> {
  await refuseOtherFiles(folder);
  await mkdir(dirname(folder), { recursive: true });
  const staging = await mkdtemp(join(dirname(folder), '.importing-'));
  const tidyUp = (): void => rmSync(staging, { recursive: true, force: true });
  const onCtrlC = (): void => {
    tidyUp();
    process.kill(process.pid, 'SIGINT');
  };

  process.once('SIGINT', onCtrlC);
  try {
    const fresh = join(staging, 'fresh');
    await mkdir(fresh);
    const result = await fill(fresh);
    swap(fresh, folder, join(staging, 'retired'));
    return result;
  } finally {
    process.off('SIGINT', onCtrlC);
    tidyUp();
  }
}
