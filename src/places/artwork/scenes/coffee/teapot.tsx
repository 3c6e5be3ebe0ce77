import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { At, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Steam } from '../../props/flourishes';
import { Cup } from '../../props/glassware';
import { Blossom } from '../../props/plants';
import { Counter } from '../../settings/room';

export function Teapot({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={128} ry={8} fill={paint.shade} />
      <At x={-28}>
        <Stroke d="M-50-14C-62-104 62-104 50-14" colour={colours.trim} width={8} />
        <Path
          d="M-40 100C-104 70-90-28 0-28C36-28 60-10 70 14Q84 8 88-22h24C104 10 104 50 72 62Q62 88 40 100z"
          fill={colours.accent}
        />
        <Path d="M-36-24Q-26-42-8-44a11 11 0 1 1 16 0Q26-42 36-24z" fill={paint.white} />
        <Blossom y={38} scale={1.6} colour={paint.white} />
      </At>
      <Cup x={92} y={116} scale={0.55} colour={paint.white} />
      <Steam x={78} y={-34} scale={0.85} />
    </Counter>
  );
}
