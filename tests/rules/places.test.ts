import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { withRules } from './support';

const PLACE = 'places/node-1';
const as = withRules('places', { [PLACE]: { name: 'La Pasiva' } });

test('anyone signed in reads a place by its id', () => assertSucceeds(as('noor').doc(PLACE).get()));

test('a place cannot be read signed out', () => assertFails(as(null).doc(PLACE).get()));

test('places cannot be listed', () => assertFails(as('noor').collection('places').get()));

test('nobody edits a place', () => assertFails(as('noor').doc(PLACE).update({ rating: 5 })));
