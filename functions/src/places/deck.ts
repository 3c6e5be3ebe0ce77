import { placeIdOf, type Venue } from '@domain/area-format';
import type { DeckChoices } from '@domain/calls';
import { fold } from '@domain/fold';
import { distanceKm } from '@domain/geo';
import { hoursStatusAt } from '@domain/hours';
import { limits } from '@domain/limits';
import type { WallTime } from '@domain/wall-time';

import { hoursOf, type Listing } from './cards';

type Candidate = { listing: Listing; km: number };

/** A pile for each chosen type, with its nearest place last, where `pop` takes it. */
function pilesOf(listings: Listing[][], choices: DeckChoices): Candidate[][] {
  const piles = new Map(choices.activityTypes.map((type) => [type, [] as Candidate[]]));
  for (const ofArea of listings) {
    for (const listing of ofArea) {
      const pile = piles.get(listing.venue.category);
      if (!pile) continue;
      const km = distanceKm(choices.center, listing.venue);
      if (km <= choices.radiusKm) pile.push({ listing, km });
    }
  }
  return [...piles.values()].map((pile) => pile.sort(nearestFirst).reverse());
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
  listingsByArea: Listing[][],
  choices: DeckChoices,
  excludedPlaceIds: string[],
): Promise<{ listings: Listing[]; closed: number }> {
  const turns = pilesOf(listingsByArea, choices);
  const seenIds = new Set(excludedPlaceIds);
  const seenChains = new Set<string>();
  const drawn: Candidate[] = [];
  let closed = 0;

  async function drawFrom(pile: Candidate[]): Promise<Candidate | null> {
    for (let next = pile.pop(); next; next = pile.pop()) {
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
