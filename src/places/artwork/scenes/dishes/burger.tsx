import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Box, Stroke, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { Counter } from '../../settings/room';

export function Burger({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={100} rx={124} ry={11} fill={paint.white} />
      <Stroke d="M0-70v-48" colour={paint.cream} width={3} />
      <Path d="M1-120l34 11-34 11z" fill={colours.accent} />
      <Path d="M-88 66H88q0 32-30 32H-58q-30 0-30-32z" fill={paint.crust} />
      <Box x={-96} y={34} width={192} height={34} rx={17} fill={paint.cocoa} />
      <Path d="M-92 28H92l-8 12H60L36 62 6 40h-36l-22 18-20-18h-14z" fill={paint.yolk} />
      <Box x={-88} y={12} width={176} height={17} rx={8} fill={paint.tomato} />
      <Stroke
        d="M-92 6q12 12 23 0t23 0t23 0t23 0t23 0t23 0t23 0t23 0"
        colour={paint.leaf}
        width={14}
      />
      <Path d="M-92-10C-92-96 92-96 92-10q0 10-12 10H-80q-12 0-12-10z" fill={paint.crust} />
      <Stroke d="M-70-26q8-22 32-30" colour={paint.sheen} width={9} />
      <Stroke
        d="M-22-48l5-2M6-58l5 1M34-48l5 3M-6-30l5 1M24-26l5-2M56-28l4 3M-38-24l5-2"
        colour={paint.white}
        width={4}
      />
    </Counter>
  );
}
