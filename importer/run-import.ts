import { statSync } from 'node:fs';

import { writeArea } from './area/write-area';
import { refuseExistingSheet, writeStarterSheet } from './details/starter-sheet';
import { ImportError } from './import-error';
import { HELP, parseOptions } from './options';
import { readExtract } from './osm/read-extract';
import type { Progress } from './progress';
import { summaryOf } from './summary';

function requireFile(path: string): void {
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found) throw new ImportError(`${path} does not exist.`);
  if (!found.isFile()) throw new ImportError(`${path} is not a file.`);
}

/** Does what the command line asks, and answers the text to print. */
export async function runImport(args: string[], progress?: Progress): Promise<string> {
  if (args.includes('--help') || args.includes('-h')) return HELP;
  const options = parseOptions(args);
  const { extract, name, zone, currency, details, 'starter-sheet': starterSheet } = options;

  requireFile(extract);
  if (details) requireFile(details);
  if (starterSheet) refuseExistingSheet(starterSheet);

  const source = await readExtract(extract, { name, zoneName: zone, currency, progress });
  const area = await writeArea(source, { outFolder: options.out, detailsSheet: details, progress });
  if (starterSheet) await writeStarterSheet(starterSheet, source.venues);
  return summaryOf(area, source.skipped);
}
