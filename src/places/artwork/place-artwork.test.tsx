import { render } from '@testing-library/react-native';

import { PlaceArtwork } from './place-artwork';

function drawRestaurant(id) {
  return render(
    <PlaceArtwork subject={{ id, category: 'restaurant', kind: null, cuisines: [] }} />,
  );
}

const pictureOf = (id) => JSON.stringify(drawRestaurant(id).toJSON());

test('the same place always gets the same picture', () => {
  expect(pictureOf('node-17')).toBe(pictureOf('node-17'));
});

test('sixty restaurants of which nothing is known hardly repeat a picture', () => {
  const pictures = Array.from({ length: 60 }, (_, index) => pictureOf(`node-${index}`));

  expect(new Set(pictures).size).toBeGreaterThanOrEqual(55);
});

test('screen readers pass over the picture', () => {
  expect(drawRestaurant('node-17').root).toHaveProp('aria-hidden', true);
});
