import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SavedData } from '@/api/saved-data';
import { idSchema } from '@domain/fields';
import { wishlistItemSchema, type WishlistItem } from '@domain/wishlist';

const CONFIRMED_KEY = 'wishlist';
const UNSENT_KEY = 'wishlist-changes';

/** A `null` item removes the place. */
const changeSchema = z.object({ placeId: idSchema, item: wishlistItemSchema.nullable() });
export type Change = z.infer<typeof changeSchema>;

/** `confirmed` is `undefined` until this phone has heard from the server once. */
export type WishlistState = { confirmed: WishlistItem[] | undefined; unsent: Change[] };

export type Wishlist = {
  store: StoreApi<WishlistState>;
  /** Takes effect on the phone at once, and stays stored until the server has it. */
  change: (change: Change) => void;
  acceptServerCopy: (items: WishlistItem[]) => void;
  sendUnsent: () => void;
};

type Dependencies = {
  saved: SavedData;
  /** Waits while offline, and resolves when the server has the change. */
  send: (change: Change) => Promise<void>;
  onRefused: () => void;
};

function withChange(items: WishlistItem[], { placeId, item }: Change): WishlistItem[] {
  const others = items.filter((other) => other.placeId !== placeId);
  return item ? [item, ...others] : others;
}

/** Newest first. */
export function shownItems({ confirmed = [], unsent }: WishlistState): WishlistItem[] {
  return [...unsent.reduce(withChange, confirmed)].sort((a, b) => b.savedAt - a.savedAt);
}

export function isSaved({ confirmed = [], unsent }: WishlistState, placeId: string): boolean {
  const change = unsent.find((candidate) => candidate.placeId === placeId);
  return change ? change.item !== null : confirmed.some((item) => item.placeId === placeId);
}

export function createWishlist({ saved, send, onRefused }: Dependencies): Wishlist {
  const store = createStore<WishlistState>(() => ({
    confirmed: saved.read(CONFIRMED_KEY, z.array(wishlistItemSchema)),
    unsent: saved.read(UNSENT_KEY, z.array(changeSchema)) ?? [],
  }));

  store.subscribe((state, before) => {
    if (state.confirmed !== before.confirmed) saved.write(CONFIRMED_KEY, state.confirmed);
    if (state.unsent !== before.unsent) saved.write(UNSENT_KEY, state.unsent);
  });

  function deliver(change: Change): void {
    const acknowledge = (): void =>
      store.setState(({ confirmed = [], unsent }) => ({
        confirmed: withChange(confirmed, change),
        unsent: unsent.filter((other) => other !== change),
      }));
    send(change).then(acknowledge, onRefused);
  }

  return {
    store,
    change: (change) => {
      store.setState(({ unsent }) => ({
        unsent: [...unsent.filter((other) => other.placeId !== change.placeId), change],
      }));
      deliver(change);
    },
    acceptServerCopy: (items) => store.setState({ confirmed: items }),
    sendUnsent: () => store.getState().unsent.forEach(deliver),
  };
}
