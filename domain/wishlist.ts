import { z } from 'zod';

import { idSchema, instantSchema } from './fields';
import { areaInfoSchema, placeSchema } from './place';

/** `users/{userId}/wishlist/{placeId}`. It holds the card, so the list opens without a network. */
export const wishlistItemSchema = z.object({
  userId: idSchema,
  placeId: idSchema,
  savedAt: instantSchema,
  place: placeSchema,
  area: areaInfoSchema,
});
export type WishlistItem = z.infer<typeof wishlistItemSchema>;
