import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Box, Stroke, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { Flames } from '../../props/flames';
import { Counter } from '../../settings/room';

export function Barbecue({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={124} rx={90} ry={7} fill={paint.shade} />
      <Flames x={8} y={4} scale={1.9} />
      <Stroke d="M-40 60l-26 62M40 60l26 62M-54 98H54" colour={paint.steel} width={7} />
      <Path d="M-86-2c-10-34 30-40 56-34c34-6 44 20 34 34z" fill="#A5482D" />
      <Stroke d="M24-12q30-14 60 0" colour="#C8643A" width={19} />
      <Stroke
        d="M-66-10l12-18M-44-10l12-18M-22-10l10-16M40-12l4-12M62-12l4-11"
        colour={paint.cocoa}
        width={4}
      />
      <Path d="M-108 2H108C104 98-104 98-108 2z" fill={colours.accent} />
      <Box x={-118} y={-4} width={236} height={10} rx={5} fill={paint.white} />
      <Stroke d="M-84 24q10 24 36 34" colour={paint.glass} width={6} />
    </Counter>
  );
}
