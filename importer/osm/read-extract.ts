import { roundedPoint } from '@domain/houses';

import { busyCenterOf } from '../area/extent';
import type { AreaSource } from '../area/source';
import { ImportError } from '../import-error';
import type { Progress } from '../progress';
import { addressFinder, doorsOf, hasHouseNumber } from './addresses';
import type { Tags } from './elements';
import { readFeatures } from './features';
import { localFactsAt, type Overrides } from './local-facts';
import { isLocality, localitiesOf } from './localities';
import { sitesOf, type SkipReason } from './sites';
import { isStreet, streetsOf } from './streets';
import { fieldsOf } from './venue-fields';
import { venueKindOf } from './venue-kinds';

const OSM_CREDIT = {
  credit: '© OpenStreetMap contributors',
  creditUrl: 'https://www.openstreetmap.org/copyright',
};

type Options = Overrides & { name: string; progress?: Progress };

function isWanted(tags: Tags): boolean {
  return hasHouseNumber(tags) || isStreet(tags) || isLocality(tags) || venueKindOf(tags) !== null;
}

/** All that an area takes from an OpenStreetMap extract. */
export async function readExtract(
  path: string,
  options: Options,
): Promise<AreaSource & { skipped: SkipReason[] }> {
  const { features, dataDate } = await readFeatures(path, isWanted, options.progress);
  const { sites, skipped } = sitesOf(features);
  if (sites.length === 0) throw new ImportError(`${path} holds no named place to go to.`);

  const local = localFactsAt(busyCenterOf(sites.map(({ middle }) => middle)), options);
  const doors = doorsOf(features);
  const addressOf = addressFinder(doors, local.countryCode);

  return {
    facts: { name: options.name, ...local, dataDate, ...OSM_CREDIT },
    venues: sites.map(({ type, id, name, category, kind, middle, tags }) => ({
      providerId: `${type}/${id}`,
      name,
      category,
      kind,
      address: addressOf(tags, middle),
      ...roundedPoint(middle),
      ...fieldsOf(tags),
    })),
    names: [...localitiesOf(features), ...streetsOf(features, doors)],
    skipped,
  };
}
