import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { At, Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Croissant } from '../../props/croissant';
import { Bowl, Plate } from '../../props/tableware';
import { Cloth } from '../../settings/tabletop';

export function Pastries({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <>
      <Cloth seed={seed} colours={colours} />
      <Plate scale={1.2} colour={colours.accent} />
      <At turn={pick(seed, 'turn', [-18, 16])}>
        <Croissant y={-4} scale={1.4} />
        <Dots at="-40,48 42,48" colour={paint.crust} size={74} />
        <Stroke
          d="M-40 48a5 5 0 0 1 10 0a11 11 0 0 1-22 0a17 17 0 0 1 34 0a24 24 0 0 1-48 0"
          colour={paint.wood}
          width={4}
        />
        <Circle cx={42} cy={48} r={27} fill={paint.butter} />
        <Dots at="32,42 52,42 42,59" colour={paint.tomato} size={17} />
      </At>
      <Bowl x={116} y={-148} scale={0.85} colour={paint.white} filling={paint.cocoa} />
      <Bowl x={-118} y={146} scale={0.65} colour={paint.white} filling={paint.tomato} />
    </>
  );
}
