import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { withRules } from './support';
import { item } from './wishlist-item';

const as = withRules('wishlist', { 'users/maya': { id: 'maya' } });

const bare = item('new');
const LONG = 'x'.repeat(5000);

const save = (changes) =>
  as('maya')
    .doc('users/maya/wishlist/new')
    .set({ ...bare, ...changes });
const saveWith = (part, changes) => save({ [part]: { ...bare[part], ...changes } });

test('a card with every field filled is saved', () => {
  const place = {
    ...bare.place,
    name: '🎉'.repeat(255),
    kind: 'Bistro',
    cuisines: ['french', 'seafood'],
    address: '12 Quay Street',
    photoUrls: Array(10).fill(`${'a'.repeat(60)}/${'0'.repeat(20)}.webp`),
    photoBlurhashes: Array(10).fill('L'.repeat(28)),
    photoCredit: 'Ana Ruiz (CC BY 4.0)',
    rating: 4.5,
    ratingCount: 210,
    priceLevel: 2,
    hours: [{ opens: 540, closes: 1020 }],
    features: ['vegan', 'step-free'],
    website: 'https://example.com/',
    phone: '555 0100',
  };
  const area = { ...bare.area, dataDate: '2027-01-01', creditUrl: 'https://example.com/' };
  return assertSucceeds(save({ place, area }));
});

test.each([{ userId: 'theo' }, { savedAt: 'today' }, { place: 'The Blue Table' }, { area: null }])(
  'an item with %j is refused',
  (fault) => assertFails(save(fault)),
);

describe.each(['place', 'area'])('in the %s', (part) => {
  test('an unknown field is refused', () => assertFails(saveWith(part, { paid: true })));

  test.each(Object.keys(bare[part]))('a long text as %s is refused', (field) =>
    assertFails(saveWith(part, { [field]: LONG })),
  );
});

test.each(['cuisines', 'photoUrls', 'photoBlurhashes', 'features'])(
  'a long text among the %s is refused',
  (field) => assertFails(saveWith('place', { [field]: [LONG] })),
);

test('an eleventh photo is refused', () =>
  assertFails(saveWith('place', { photoUrls: Array(11).fill('a.webp') })));
