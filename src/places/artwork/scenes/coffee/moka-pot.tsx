import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { At, Box, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Steam } from '../../props/flourishes';
import { Cup } from '../../props/glassware';
import { Counter } from '../../settings/room';

export function MokaPot({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={128} ry={8} fill={paint.shade} />
      <At x={-38}>
        <Stroke d="M-46-52h-28q-12 0-12 14v34M0-88v-6" colour={paint.charcoal} width={13} />
        <Path d="M-50-60L0-84l48 24h22L46-30 34 14l16 86H-50l16-86z" fill={paint.white} />
        <Path d="M0-84l48 24h22L46-30 34 14l16 86H18L12 14l6-74z" fill={paint.steel} />
        <Box x={-37} y={6} width={74} height={18} rx={3} fill={colours.accent} />
        <Stroke d="M-48-59H48" colour={paint.shade} width={3} />
        <Circle cx={-14} cy={52} r={6} fill={paint.yolk} />
      </At>
      <Cup x={78} y={102} scale={0.7} colour={colours.accent} />
      <Steam x={78} y={22} />
    </Counter>
  );
}
