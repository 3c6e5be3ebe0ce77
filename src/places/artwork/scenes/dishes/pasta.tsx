import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { At, Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Basil, Tomatoes } from '../../props/garnishes';
import { Cutlery, Plate } from '../../props/tableware';
import { Tabletop } from '../../settings/tabletop';

export function Pasta({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Tabletop seed={seed} colours={colours}>
      <Plate colour={colours.accent} />
      <Cutlery />
      <At turn={pick(seed, 'turn', [0, 110, 230])}>
        <Circle r={60} fill={paint.crust} />
        <Stroke
          d="M-62 6C-66-66 52-84 62-10M60 14C50 76-50 78-58 22M-44-22C-20-66 50-48 46 6M38 32C6 64-48 42-44 0M-60 30q-12 14-4 24"
          colour={paint.yolk}
          width={7}
        />
        <Stroke
          d="M-52-18C-38-68 40-66 54-22M54 4C54 56-20 72-48 30M-34 14C-46-34 22-54 36-12M34 12C24 44-16 42-26 24M50 40q16 2 20-12"
          colour={paint.butter}
          width={6}
        />
        <Dots at="-10,-8 12,-4 0,12" colour={paint.tomato} size={34} />
        <Tomatoes at="-44,-30 48,20 -22,50" />
        <Dots at="-16,6 10,18 18,-6 -2,22 28,-38 -42,14 20,44" colour={paint.white} size={4} />
        <Basil y={-4} scale={0.8} />
      </At>
    </Tabletop>
  );
}
