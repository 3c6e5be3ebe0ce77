import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Sprig, Tomatoes } from '../../props/garnishes';
import { Grate } from '../../props/grate';
import { Tabletop } from '../../settings/tabletop';

export function Grill({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Tabletop seed={seed} colours={colours}>
      <Grate />
      <At turn={pick(seed, 'turn', [-14, 20, 166])}>
        <Path
          d="M-84-30C-80-78-10-82 34-66C84-48 78 2 42 8C10 12 4 30-30 28C-66 26-88 4-84-30z"
          fill={paint.dough}
        />
        <Path
          d="M-77-30C-73-70-12-75 31-59C74-44 70-4 40 1C8 5 2 23-30 21C-62 19-80 0-77-30z"
          fill="#A5482D"
        />
        <Stroke
          d="M-62-14l30-44M-40 6l44-62M-8 2l36-48M28-8l20-26"
          colour={paint.cocoa}
          width={5}
        />
        <Stroke d="M-54 56Q-6 80 42 58" colour="#C8643A" width={24} />
        <Stroke d="M-38 68l6-12M-14 74l5-14M10 73l4-14M30 68l3-13" colour={paint.cocoa} width={4} />
        <Tomatoes at="74,26 56,34" />
        <Sprig x={-34} y={-10} turn={62} scale={0.7} colour={paint.lime} />
      </At>
    </Tabletop>
  );
}
