import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Dots, type SceneProps } from '../../canvas';
import { paint } from '../../colours';
import { Bench } from '../../props/furniture';
import { Fir, Tree } from '../../props/plants';
import { Sky, daylight } from '../../settings/sky';

export function Park({ seed }: SceneProps): ReactElement {
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Path d="M-300 40Q-170-30-20 26T300 0V200H-300z" fill={light.far} />
      <Tree x={112} y={60} scale={0.55} colour={light.near} />
      <Fir x={-220} y={60} scale={0.8} colour={light.near} />
      <Path d="M-300 60Q-100 30 40 58T300 44V200H-300z" fill={light.middle} />
      <Path d="M62 60C150 100 20 130 10 200H130C110 140 190 96 76 62z" fill={paint.cream} />
      <Tree x={-72} y={96} scale={1.15} colour={light.foliage} />
      <Bench x={14} y={106} scale={0.9} />
      <Tree x={236} y={100} scale={0.8} colour={light.foliage} />
      <Path d="M-300 130Q-120 104-20 200H-300z" fill={light.near} />
      <Dots at="-120,160 -96,178 -146,176 -40,132 160,150 176,166" colour={paint.white} size={7} />
    </Sky>
  );
}
