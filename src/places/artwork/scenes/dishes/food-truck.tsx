import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Box, Dots, Ground, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Awning } from '../../props/awning';
import { Steam } from '../../props/flourishes';
import { Bottle, Cup } from '../../props/glassware';
import { Shrub, Tree } from '../../props/plants';
import { Sky, daylight } from '../../settings/sky';

export function FoodTruck({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Tree x={-204} y={96} colour={light.foliage} />
      <Shrub x={204} y={92} scale={1.3} colour={light.middle} />
      <Ground colour={paint.paving} top={88} />
      <Ellipse cy={120} rx={140} ry={8} fill={paint.shade} />
      <Path d="M-134-50q0-20 20-20H68q16 0 24 16l26 58q18 6 18 26V94H-134z" fill={colours.accent} />
      <Path d="M-134 58H136V94H-134z" fill={colours.deep} />
      <Path d="M62-48H76L100 4H62zM124 30h12v16h-12z" fill={paint.white} />
      <Box x={-112} y={-44} width={152} height={78} fill={paint.butter} />
      <Bottle x={-84} y={32} scale={0.22} colour={paint.tomato} label={paint.tomato} />
      <Cup x={6} y={32} scale={0.3} colour={colours.deep} />
      <Awning x={-36} y={-56} scale={0.68} colour={paint.tomato} />
      <Box x={-120} y={31} width={168} height={8} rx={4} fill={paint.white} />
      <Dots at="-78,96 80,96" colour={paint.charcoal} size={50} />
      <Dots at="-78,96 80,96" colour={paint.cream} size={20} />
      <Steam x={-30} y={-78} scale={0.8} />
    </Sky>
  );
}
