import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Box, Stroke, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { Sparkles } from '../../props/flourishes';
import { Bunting } from '../../props/overhead';
import { Room } from '../../settings/room';

export function Trophy({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <Room seed={seed} colours={colours}>
      <Bunting colours={colours} />
      <Ellipse cy={104} rx={80} ry={8} fill={paint.shade} />
      <Stroke d="M-58-70h-36q-2 58 52 66M58-70h36q2 58-52 66" colour={paint.crust} width={11} />
      <Path
        d="M-66-94H66C66-24 44 10 12 18q-2 30 26 42h-76q28-12 26-42C-44 10-66-24-66-94z"
        fill={paint.butter}
      />
      <Path d="M30-94H66C66-24 44 10 12 18q-2 30 26 42H4V14Q32-20 30-94z" fill={paint.yolk} />
      <Path d="M0-68l8 17 19 2-14 13 4 19-17-10-17 10 4-19-14-13 19-2z" fill={colours.accent} />
      <Box x={-56} y={58} width={112} height={46} rx={6} fill={paint.charcoal} />
      <Box x={-28} y={72} width={56} height={18} rx={3} fill={paint.butter} />
      <Sparkles x={100} y={30} />
    </Room>
  );
}
