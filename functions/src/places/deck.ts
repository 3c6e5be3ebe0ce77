import { placeIdOf, type Venue } from '@domain/area-format';
import type { DeckChoices } from '@domain/calls';
import type { Category } from '@domain/categories';
import { fold } from '@domain/fold';
import { distanceKm } from '@domain/geo';
import { hoursStatusAt } from '@domain/hours';
import { limits } from '@domain/limits';
import type { WallTime } from '@domain/wall-time';

import { hoursOf, type Listing } from './cards';
import type { Listings } from './listings';

type Candidate = { listing: Listing; km: number };

type Pile = Generator<Candidate, undefined>;

const FIRST_HANDFUL = 16;

/** One type's places, nearest first. Each handful starts over, so a place can come up again. */
function* pileOf(type: Category, areas: Listings[], { center, radiusKm }: DeckChoices): Pile {
  for (let size = FIRST_HANDFUL; ; size *= 4) {
    const handful = areas
      .flatMap(({ byType }) => byType.get(type)?.(center, radiusKm, size) ?? [])
      .map((listing) => ({ listing, km: distanceKm(center, listing.venue) }))
      .sort(nearestFirst);
    yield* handful.slice(0, size);
    if (handful.length < size) return;
  }
}

function nearestFirst(one: Candidate, other: Candidate): number {
  return one.km - other.km;
}

/** Many branches lack a brand, so places of one type that share a name count as a chain too. */
function chainsOf({ brand, category, name }: Venue): string[] {
  const names = brand === null ? [name] : [name, brand];
  const withinType = names.map((text) => `${category} ${fold(text) || text}`);
  return brand === null ? withinType : [...withinType, `brand ${brand}`];
}

async function isClosed(listing: Listing, at: WallTime | null): Promise<boolean> {
  return at !== null && hoursStatusAt(await hoursOf(listing, at), at).state === 'closed';
}

/**
 * The chosen types take turns giving their nearest remaining place, one branch to a chain. Hours
 * are judged only as places are drawn, so `closed` counts those that would have been in the deck.
 */
export async function drawDeck(
  areas: Listings[],
  choices: DeckChoices,
  excludedPlaceIds: string[],
): Promise<{ listings: Listing[]; closed: number }> {
  const turns = choices.activityTypes.map((type) => pileOf(type, areas, choices));
  const seenIds = new Set(excludedPlaceIds);
  const seenChains = new Set<string>();
  const drawn: Candidate[] = [];
  let closed = 0;

  async function drawFrom(pile: Pile): Promise<Candidate | null> {
    for (let next = pile.next().value; next; next = pile.next().value) {
      const { venue } = next.listing;
      if (venue.name.trim() === '' || seenIds.has(placeIdOf(venue))) continue;
      seenIds.add(placeIdOf(venue));

      const chains = chainsOf(venue);
      if (chains.some((chain) => seenChains.has(chain))) continue;
      if (await isClosed(next.listing, choices.scheduledFor)) {
        closed += 1;
        continue;
      }
      for (const chain of chains) seenChains.add(chain);
      return next;
    }
    return null;
  }

  for (let pile = turns.shift(); pile && drawn.length < limits.deckSize; pile = turns.shift()) {
    const candidate = await drawFrom(pile);
    if (!candidate) continue;
    drawn.push(candidate);
    turns.push(pile);
  }
  return { listings: drawn.sort(nearestFirst).map(({ listing }) => listing), closed };
}
