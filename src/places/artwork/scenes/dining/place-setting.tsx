import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Box, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Sprig } from '../../props/garnishes';
import { Cutlery, Plate } from '../../props/tableware';
import { Tabletop } from '../../settings/tabletop';

export function PlaceSetting({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Tabletop seed={seed} colours={colours}>
      <Plate colour={colours.accent} />
      <Cutlery />
      <At turn={pick(seed, 'napkin', [-16, 14])}>
        <Path d="M-13 0L-46-66Q0-92 46-66L13 0L36 66Q0 82-36 66z" fill={colours.accent} />
        <Stroke d="M-5-12L-18-68M5-12L18-68M-4 14l-9 52M4 14l9 52" colour={paint.shade} width={3} />
        <Sprig x={-6} y={34} turn={12} scale={1.15} colour={paint.lime} />
        <Box x={-19} y={-6} width={38} height={19} rx={6} fill={colours.trim} />
      </At>
    </Tabletop>
  );
}
