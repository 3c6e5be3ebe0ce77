import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Dots, Stroke, type SceneProps } from '../../canvas';
import { paint } from '../../colours';
import { Fir, Tree } from '../../props/plants';
import { Sky, daylight } from '../../settings/sky';

export function Golf({ seed }: SceneProps): ReactElement {
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Fir x={-200} y={40} scale={0.8} colour={paint.pine} />
      <Tree x={130} y={44} scale={0.5} colour={light.foliage} />
      <Path d="M-300 40Q-120 0 20 30T300 20V200H-300z" fill={light.near} />
      <Ellipse cy={96} rx={170} ry={52} fill={paint.lime} />
      <Ellipse cx={-24} cy={92} rx={24} ry={8} fill={paint.charcoal} />
      <Stroke d="M-24 90V-100" colour={paint.white} width={6} />
      <Path d="M-21-102L66-70-21-38z" fill={paint.tomato} />
      <Ellipse cx={54} cy={118} rx={18} ry={5} fill={paint.shade} />
      <Circle cx={52} cy={102} r={17} fill={paint.white} />
      <Dots at="56,96 62,104 53,106" colour={paint.steel} size={3.5} />
    </Sky>
  );
}
