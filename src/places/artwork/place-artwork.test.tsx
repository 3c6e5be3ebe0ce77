import { render } from '@testing-library/react-native';

import { Canvas } from './canvas';
import { PlaceArtwork } from './place-artwork';
import { scenesByCategory } from './scenes-by-category';
import { scenesByCuisine } from './scenes-by-cuisine';
import { scenesByKind } from './scenes-by-kind';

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

test('every scene is light enough to mount during a swipe', () => {
  const tables = [
    Object.values(scenesByCategory),
    [...scenesByCuisine.values()],
    [...scenesByKind.values()],
  ];
  const isShape = ({ type }) => typeof type === 'string' && type.startsWith('RNSVG');
  const nodesIn = (Scene) =>
    render(
      <Canvas>
        <Scene seed="node-17" />
      </Canvas>,
    ).UNSAFE_root.findAll(isShape).length;

  const counts = [...new Set(tables.flat(2))].map(nodesIn);

  expect(Math.min(...counts)).toBeGreaterThan(5);
  expect(Math.max(...counts)).toBeLessThanOrEqual(80);
});
