import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Box, Stroke, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { Sparkles } from '../../props/flourishes';
import { Counter } from '../../settings/room';

export function Takeaway({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={126} ry={8} fill={paint.shade} />
      <Stroke d="M62-40l6-56 28-10" colour={colours.trim} width={7} />
      <Path d="M18-38h92L98 100H30z" fill={paint.white} />
      <Path d="M22 6h84l-5 54H27z" fill={colours.accent} />
      <Circle cx={64} cy={33} r={15} fill={paint.white} />
      <Box x={12} y={-48} width={104} height={13} rx={6} fill={paint.cream} />
      <Stroke
        d="M-98 30l-10-64M-72 30l-4-86M-46 30l2-92M-22 30l10-68"
        colour={paint.yolk}
        width={12}
      />
      <Stroke d="M-86 30l-6-74M-59 30v-70M-34 30l6-80" colour={paint.butter} width={12} />
      <Path d="M-118 0q58 44 116 0L-18 100h-84z" fill={paint.tomato} />
      <Sparkles x={-62} y={64} />
    </Counter>
  );
}
