import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { At, Box, Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Steam } from '../../props/flourishes';
import { Room } from '../../settings/room';

export function Stockpot({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Room seed={seed} colours={colours}>
      <Stroke d="M-130-172H130" colour={colours.deep} width={5} />
      <Stroke
        d="M-104-172v44M-66-172v30M70-172v26c-22 40 22 40 0 0M108-172v40"
        colour={paint.white}
        width={4}
      />
      <Path
        d="M-120-130h32a16 16 0 0 1-32 0zM-76-144h20l3 30h-26zM108-138c16 4 14 32 0 32s-16-28 0-32z"
        fill={paint.white}
      />
      <Ellipse cy={102} rx={106} ry={8} fill={paint.shade} />
      <Stroke d="M-86 16h-26v18h26M86 16h26v18H86" colour={colours.accent} width={10} />
      <Path d="M-90-4H90V70q0 30-30 30H-60q-30 0-30-30z" fill={colours.accent} />
      <Path d="M56-4H90V70q0 30-30 30H30q26-6 26-34z" fill={paint.faintShade} />
      <Dots at="-60,50 -30,50 0,50 30,50 60,50" colour={paint.white} size={11} />
      <Box x={-96} y={-10} width={192} height={11} rx={5} fill={paint.white} />
      <At x={14} y={-28} turn={11}>
        <Circle cy={-40} r={11} fill={colours.trim} />
        <Path d="M-94 0Q-80-34 0-34T94 0z" fill={colours.accent} />
        <Stroke d="M-62-13q16-10 38-11" colour={paint.glass} width={5} />
      </At>
      <Steam x={-84} y={-52} />
    </Room>
  );
}
