import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Ground, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Parasol } from '../../props/furniture';
import { Sky, daylight } from '../../settings/sky';

export function Beach({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Ground colour={light.water} top={4} />
      <Stroke d="M50 24h60M130 46h50M-240 30h70M-150 48h40" colour={paint.glass} width={4} />
      <Path d="M-300 76Q-200 50-100 70T100 66T300 60V200H-300z" fill={paint.white} />
      <Path d="M-300 88Q-200 62-100 82T100 78T300 76V200H-300z" fill="#F5D9A0" />
      <Ellipse cx={-20} cy={126} rx={100} ry={14} fill={paint.faintShade} />
      <Path d="M-20 116H84l30 36H2z" fill={colours.accent} />
      <Stroke d="M0 118l20 32M70 118l26 32" colour={paint.white} width={4} />
      <Parasol x={-62} y={128} turn={10} scale={1.08} colour={paint.tomato} />
      <Circle cx={112} cy={102} r={19} fill={paint.white} />
      <Path d="M112 83a19 19 0 0 1 19 19H93a19 19 0 0 0 19 19z" fill={colours.trim} />
      <Stroke
        d="M-104 160v-12M-104 160l12-4M-104 160l8 10M-104 160l-8 10M-104 160l-12-4"
        colour={paint.salmon}
        width={6}
      />
    </Sky>
  );
}
