import { collection, deleteDoc, doc, setDoc } from 'firebase/firestore';

import { wishlistItemSchema, type WishlistItem } from '@domain/wishlist';

import type { Reader } from './account';
import { listFeed, type Feed } from './feeds';

export function wishlistFeed({ backend, userId }: Reader): Feed<WishlistItem[]> {
  return listFeed(
    'wishlist',
    collection(backend.db, 'users', userId, 'wishlist'),
    wishlistItemSchema,
  );
}

/** `null` removes the place. Offline, this waits for the network. */
export function writeWishlistItem(
  { backend, userId }: Reader,
  placeId: string,
  item: WishlistItem | null,
): Promise<void> {
  const target = doc(backend.db, 'users', userId, 'wishlist', placeId);
  return item ? setDoc(target, item) : deleteDoc(target);
}
