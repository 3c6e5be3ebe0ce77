import zoneAt from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';
import countryToCurrency from 'country-to-currency';

import type { Point } from '@domain/geo';

import type { AreaFacts } from '../area/source';
import { ImportError } from '../import-error';

type LocalFacts = Pick<AreaFacts, 'zoneName' | 'countryCode' | 'currency'>;

export type Overrides = { zoneName?: string; currency?: string };

const currencies: Partial<Record<string, string>> = countryToCurrency;

export function localFactsAt({ lat, lng }: Point, overrides: Overrides): LocalFacts {
  // A territory, such as Hong Kong, can have a currency and holidays of its own.
  const countryCode = iso1A2Code([lng, lat], { level: 'territory' });
  const currency = overrides.currency ?? currencies[countryCode ?? ''];
  if (currency === undefined) {
    throw new ImportError(`No currency is known at ${lat}, ${lng}. Name one with --currency.`);
  }
  return { zoneName: overrides.zoneName ?? zoneAt(lat, lng), countryCode, currency };
}
