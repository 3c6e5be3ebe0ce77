import type { AreaHeader, Venue } from '@domain/area-format';
import type { Point } from '@domain/geo';
import type { House } from '@domain/houses';

/** A venue as a map gives it. Ratings, prices and photos come only from a details sheet. */
export type MappedVenue = Omit<
  Venue,
  'rating' | 'ratingCount' | 'priceLevel' | 'photos' | 'photoCredit'
>;

/** A name that location search can find. Venues are added to these. */
export type MappedName = Point & {
  kind: 'town' | 'neighbourhood' | 'street';
  name: string;
  reachKm?: number;
  houses?: House[];
  /** Points along a street, which tell the neighbourhoods that it runs through. */
  course?: Point[];
};

export type AreaFacts = Pick<
  AreaHeader,
  'name' | 'zoneName' | 'countryCode' | 'currency' | 'dataDate' | 'credit' | 'creditUrl'
>;

export type AreaSource = { facts: AreaFacts; venues: MappedVenue[]; names: MappedName[] };
