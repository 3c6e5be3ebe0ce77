import { wishlistItemSchema } from '@domain/wishlist';

/** Parsed, so that a field added to the card fails these tests until the rules know it. */
export const item = (placeId, userId = 'maya') =>
  wishlistItemSchema.parse({
    userId,
    placeId,
    savedAt: 1,
    place: {
      id: placeId,
      providerId: 'node/1',
      areaId: 'testville',
      name: 'The Blue Table',
      category: 'restaurant',
      kind: null,
      cuisines: [],
      lat: 48.1,
      lng: -1.7,
      address: null,
      photoUrls: [],
      photoBlurhashes: [],
      photoCredit: null,
      rating: null,
      ratingCount: null,
      priceLevel: null,
      hours: null,
      features: [],
      website: null,
      phone: null,
      fetchedAt: 1,
    },
    area: {
      id: 'testville',
      name: 'Testville',
      zone: { name: 'Europe/Paris', offsets: [{ from: 0, minutes: 60 }] },
      currencySign: '€',
      dataDate: null,
      credit: 'A made-up town',
      creditUrl: null,
    },
  });
