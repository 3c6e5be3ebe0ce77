import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { At, Box, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Counter } from '../../settings/room';

export function DressForm({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Stroke d="M78 62v42M54 106h48" colour={colours.trim} width={7} />
      <Ellipse cx={78} cy={-14} rx={50} ry={82} fill={colours.trim} />
      <Ellipse cx={78} cy={-14} rx={42} ry={74} fill="#DCEEF2" />
      <Stroke d="M60-20l28-32M68 4l30-34" colour={paint.white} width={5} />
      <At x={-48}>
        <Stroke d="M0-108V104M-28 108h56" colour={paint.wood} width={8} />
        <Path d="M-9-100H9q2 14 30 16v30h-78v-30q28-2 30-16z" fill={paint.cream} />
        <Path
          d="M-40-84h14Q0-46 26-84h14Q42-50 24-22L68 66Q0 88-68 66L-24-22Q-42-50-40-84z"
          fill={colours.accent}
        />
        <Stroke d="M-12-6L-32 66M12-6L32 66M0-6V70" colour={paint.shade} width={4} />
        <Box x={-26} y={-28} width={52} height={11} rx={4} fill={paint.white} />
      </At>
    </Counter>
  );
}
