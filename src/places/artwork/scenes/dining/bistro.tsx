import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { BistroTable, Chair } from '../../props/furniture';
import { Bottle } from '../../props/glassware';
import { Shopfront } from '../../settings/shopfront';

export function Bistro({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  const sign = (
    <>
      <Circle r={17} fill={paint.white} />
      <Stroke
        d="M-38-15v9q0 6 6 6t6-6v-9M-32-15v31M29 16v-31q9 8 6 18h-6"
        colour={paint.white}
        width={3.5}
      />
    </>
  );
  return (
    <Shopfront seed={seed} colours={colours} sign={sign}>
      <Chair x={-48} scale={0.6} colour={paint.wood} />
      <Chair x={48} scale={0.6} flip colour={paint.wood} />
      <BistroTable scale={0.6} colour={colours.accent} />
      <Bottle y={-49} scale={0.17} colour={paint.pine} label={paint.tomato} />
    </Shopfront>
  );
}
