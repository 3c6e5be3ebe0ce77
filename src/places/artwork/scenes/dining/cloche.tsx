import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Box, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Sparkles, Steam } from '../../props/flourishes';
import { Counter } from '../../settings/room';

export function Cloche({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={120} ry={8} fill={paint.shade} />
      <Path d="M-124 84h248q-6 18-30 18H-94q-24 0-30-18z" fill={paint.cream} />
      <Circle cy={-34} r={13} fill={colours.trim} />
      <Path d="M-100 78a100 102 0 0 1 200 0z" fill={paint.white} />
      <Path d="M20-22a100 102 0 0 1 80 100H62Q64 10 20-22z" fill={paint.faintShade} />
      <Stroke d="M-76 46Q-68 12-38-2" colour={paint.cream} width={7} />
      <Box x={-108} y={72} width={216} height={12} rx={6} fill={colours.accent} />
      <Steam y={-62} />
      <Sparkles x={96} y={-28} />
    </Counter>
  );
}
