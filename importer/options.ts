import { parseArgs } from 'node:util';
import { z } from 'zod';

import { lineOfText } from '@domain/fields';

import { ImportError } from './import-error';

const AREA_NAME_LENGTH = 60;

export const HELP = `Turns an OpenStreetMap extract into an area of places.

Usage: npm run places:import -- <file.osm.pbf> --name <area name> [options]

  --name <area name>          What people call the area, such as "Las Palmas"
  --out <folder>              The folder of areas (default: functions/data)
  --details <sheet.csv>       Add ratings, prices, hours and photos from this sheet
  --starter-sheet <new.csv>   Write a details sheet of the area's places to fill in
  --zone <name>               Time zone, such as Atlantic/Canary (default: by position)
  --currency <code>           Currency, such as EUR (default: by position)
  --help                      Show this`;

const FLAGS = {
  name: { type: 'string', default: '' },
  out: { type: 'string', default: 'functions/data' },
  details: { type: 'string' },
  'starter-sheet': { type: 'string' },
  zone: { type: 'string' },
  currency: { type: 'string' },
} as const;

/** The zone's name as `Intl` spells it, or `null` if there is no such zone. */
function knownZone(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

const pathSchema = z.string().min(1, 'Give a path.');

const flagsSchema = z.object({
  name: lineOfText(AREA_NAME_LENGTH, 'Name the area, as in --name "Las Palmas".'),
  out: pathSchema,
  details: pathSchema.optional(),
  'starter-sheet': pathSchema.optional(),
  zone: z
    .string()
    .transform(knownZone)
    .pipe(z.string('Give a time zone such as Atlantic/Canary.'))
    .optional(),
  currency: z
    .string()
    .toUpperCase()
    .refine((code) => Intl.supportedValuesOf('currency').includes(code), 'Give a code such as EUR.')
    .optional(),
});

type ImportOptions = z.infer<typeof flagsSchema> & { extract: string };

function splitArguments(args: string[]): { values: unknown; positionals: string[] } {
  try {
    return parseArgs({ args, options: FLAGS, allowPositionals: true });
  } catch (error) {
    const [cause] = (error as Error).message.split(/\.\s/);
    throw new ImportError(`${cause ?? ''}. See --help.`);
  }
}

export function parseOptions(args: string[]): ImportOptions {
  const { values, positionals } = splitArguments(args);
  const [extract, extra] = positionals;
  if (extract === undefined) throw new ImportError('Name an .osm.pbf file to import. See --help.');
  if (extra !== undefined) {
    throw new ImportError(`Unexpected "${extra}". Put quotes around a name that has spaces.`);
  }

  const flags = flagsSchema.safeParse(values);
  if (flags.success) return { ...flags.data, extract };
  const causes = flags.error.issues.map(({ path, message }) => `--${path.join()}: ${message}`);
  throw new ImportError(causes.join('\n'));
}
