import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { At, Box, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Steam } from '../../props/flourishes';
import { Sprig } from '../../props/garnishes';
import { Room } from '../../settings/room';

export function Spa({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Room seed={seed} colours={colours}>
      <Sprig x={-84} y={90} turn={-14} scale={2.3} colour={colours.deep} />
      <Sprig x={226} y={90} turn={10} scale={1.7} colour={colours.deep} />
      <Ellipse cy={104} rx={130} ry={8} fill={paint.shade} />
      <Ellipse cy={78} rx={76} ry={26} fill="#4B4B58" />
      <Ellipse cx={3} cy={34} rx={58} ry={22} fill="#777684" />
      <Ellipse cx={-2} cy={-3} rx={43} ry={18} fill="#A9A7B0" />
      <At y={-18}>
        <Path d="M0 0C-30 4-56-10-62-32Q-20-36 0 0Q20-36 62-32C56-10 30 4 0 0z" fill={paint.pink} />
        <Path d="M0 0C-30-8-42-34-38-58Q-4-44 0 0Q4-44 38-58C42-34 30-8 0 0z" fill="#FBD0D8" />
        <Path d="M0 0C-24-22-18-54 0-74C18-54 24-22 0 0z" fill={paint.white} />
      </At>
      <Circle cx={106} cy={44} r={26} fill={paint.lamplight} />
      <Box x={84} y={62} width={44} height={46} rx={7} fill={paint.white} />
      <Path d="M106 30q14 20 0 29q-14-9 0-29z" fill={paint.yolk} />
      <Steam x={104} y={6} scale={0.7} />
    </Room>
  );
}
