import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { CitrusWheel, Sprig } from '../../props/garnishes';
import { Plate } from '../../props/tableware';
import { Tabletop } from '../../settings/tabletop';

export function Seafood({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Tabletop seed={seed} colours={colours}>
      <Plate scale={1.14} colour={colours.accent} />
      <At turn={pick(seed, 'turn', [-24, 18])}>
        <Sprig x={-34} y={52} turn={92} colour={paint.leaf} />
        <Path d="M56 0l46-34q-10 34 0 68zM-24-34l34-22 24 32z" fill="#3F7391" />
        <Path d="M-102 0C-64-52 20-50 72 0C20 50-64 52-102 0z" fill="#7FB0C4" />
        <Path d="M-102 0Q-10 18 72 0C20 50-64 52-102 0z" fill={paint.glass} />
        <Stroke
          d="M-58-24q14 24 0 48M-22-20l-8 36M2-20l-8 36M26-14l-6 26"
          colour="#3F7391"
          width={4}
        />
        <Circle cx={-76} cy={-7} r={7} fill={paint.white} />
        <Circle cx={-76} cy={-7} r={3.5} fill={paint.charcoal} />
        <CitrusWheel x={-40} y={-62} colour={paint.yolk} />
        <CitrusWheel x={54} y={52} scale={0.9} colour={paint.yolk} />
      </At>
    </Tabletop>
  );
}
