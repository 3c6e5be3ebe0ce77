import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Sprig } from '../../props/garnishes';
import { Counter } from '../../settings/room';

export function Barrel({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Path d="M-84 104l16-44H68l16 44H54L44 88h-88l-10 16z" fill={paint.cocoa} />
      <Circle cy={-6} r={98} fill={paint.wood} />
      <Circle cy={-6} r={90} fill="none" stroke={paint.steel} strokeWidth={6} />
      <Circle cy={-6} r={79} fill={paint.crust} />
      <Stroke d="M-48-67V55M-16-82V70M16-82V70M48-67V55" colour={paint.toast} width={3} />
      <Ellipse cy={-28} rx={40} ry={24} fill={colours.deep} />
      <Sprig x={-26} y={-28} turn={90} scale={0.65} colour={paint.butter} />
      <Stroke d="M0 22V52M-12 22h24" colour={paint.charcoal} width={9} />
      <Path d="M0 62q11 16 0 20q-11-4 0-20z" fill={paint.butter} />
    </Counter>
  );
}
