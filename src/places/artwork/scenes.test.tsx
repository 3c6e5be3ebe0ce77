import { render } from '@testing-library/react-native';

import { Canvas } from './canvas';
import { scenesByCategory } from './scenes-by-category';
import { scenesByCuisine } from './scenes-by-cuisine';
import { scenesByKind } from './scenes-by-kind';

const tables = [
  ...Object.values(scenesByCategory),
  ...scenesByCuisine.values(),
  ...scenesByKind.values(),
];
const scenes = [...new Set(tables.flat())];

function nativeNodesOf(Scene) {
  const drawing = render(
    <Canvas>
      <Scene seed="node-17" />
    </Canvas>,
  );
  return drawing.UNSAFE_root.findAll(({ type }) => String(type).startsWith('RNSVG'));
}

const NUMBERS_PER_STEP = { m: 2, l: 2, t: 2, h: 1, v: 1, q: 4, s: 4, c: 6, a: 7 };

function isComplete(command) {
  const letter = command[0].toLowerCase();
  const numbers = command.match(/\d*\.?\d+/g)?.length ?? 0;
  return letter === 'z' ? numbers === 0 : numbers > 0 && numbers % NUMBERS_PER_STEP[letter] === 0;
}

test('no scene mounts more than 80 native nodes', () => {
  const counts = scenes.map((scene) => nativeNodesOf(scene).length);

  expect(Math.min(...counts)).toBeGreaterThan(0);
  expect(Math.max(...counts)).toBeLessThanOrEqual(80);
});

// A browser draws a path up to its first mistake, so looking at a picture would not show one.
test('every command of every path has all its numbers', () => {
  const paths = scenes.flatMap(nativeNodesOf).flatMap(({ props }) => props.d ?? []);
  const commands = paths.flatMap((path) => path.split(/(?=[a-z])/i));

  expect(commands).not.toHaveLength(0);
  expect(commands.filter((command) => !isComplete(command))).toEqual([]);
});
