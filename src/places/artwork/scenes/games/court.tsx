import type { ReactElement } from 'react';
import { Circle, Ellipse } from 'react-native-svg';

import { At, Ground, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';

export function Court({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <>
      <Ground colour={colours.ground} />
      <Stroke
        d="M-270-150H270V150H-270zM-270-112H270M-270 112H270M-140-112V112M140-112V112M-140 0H140"
        colour={paint.glass}
        width={5}
      />
      <At x={-16} y={-14} turn={pick(seed, 'turn', [32, 48])}>
        <Ellipse cy={-34} rx={58} ry={72} fill={paint.shade} />
        <Stroke
          d="M-40-84V16M-20-100V32M0-106V38M20-100V32M40-84V16M-36-90h72M-50-68H50M-58-46H58M-57-24H57M-52-2H52M-38 20h76"
          colour={paint.white}
          width={1.8}
        />
        <Stroke
          d="M0 38a58 72 0 1 1 .1 0M-28 32L0 80 28 32M0 80v20"
          colour={colours.accent}
          width={10}
        />
        <Stroke d="M0 98v50" colour={paint.white} width={17} />
      </At>
      <Circle cx={78} cy={66} r={29} fill="#D9E650" />
      <Stroke d="M58 46q22 18 2 42M98 46q-22 18-2 42" colour={paint.white} width={3} />
    </>
  );
}
