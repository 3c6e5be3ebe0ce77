import type { DeckChoices } from '@domain/calls';
import type { Point } from '@domain/geo';
import type { AreaInfo, Place, Spot } from '@domain/place';
import type { WallTime } from '@domain/wall-time';

export type BuiltDeck = {
  area: AreaInfo;
  places: Place[];
  /** How many places in range were left out for being closed at the chosen time. */
  closed: number;
};

/** What plans need from the bundled areas. Nothing is read from disk until a method is called. */
export type Catalog = {
  search(query: string, near: Point | null): Promise<Spot[]>;
  /** `null` when the centre lies outside every area. */
  buildDeck(choices: DeckChoices, excludedPlaceIds: string[]): Promise<BuiltDeck | null>;
  /** The same cards, with their hours worked out for the week that starts on that day. */
  withHoursFor(places: Place[], wallTime: WallTime): Promise<Place[]>;
};
