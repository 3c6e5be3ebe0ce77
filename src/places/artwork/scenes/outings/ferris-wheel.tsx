import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Box, Ground, Stroke, type SceneProps } from '../../canvas';
import { paint } from '../../colours';
import { Tree } from '../../props/plants';
import { Sky, daylight } from '../../settings/sky';

const CABIN_ANGLES = [0, 1, 2, 3, 4, 5, 6, 7].map((eighth) => (eighth * Math.PI) / 4);

export function FerrisWheel({ seed }: SceneProps): ReactElement {
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Path d="M-300 110Q0 70 300 110V200H-300z" fill={light.middle} />
      <At y={-14}>
        <Stroke
          d="M-100 0a100 100 0 1 1 0 .1M-56 0a56 56 0 1 1 0 .1M-100 0H100M0-100V100M-71-71L71 71M71-71L-71 71"
          colour={paint.tomato}
          width={3.5}
        />
        <Stroke d="M-56 152L0 0 56 152" colour={paint.navy} width={9} />
        <Circle r={14} fill={paint.yolk} />
        {CABIN_ANGLES.map((angle, index) => (
          <At key={angle} x={100 * Math.cos(angle)} y={100 * Math.sin(angle)}>
            <Box
              x={-16}
              y={-8}
              width={32}
              height={36}
              rx={12}
              fill={index % 2 ? paint.orange : paint.navy}
            />
            <Box x={-10} width={20} height={11} rx={4} fill={paint.white} />
          </At>
        ))}
      </At>
      <Ground colour={light.near} top={136} />
      <Path d="M200 110V64h88v46z" fill={paint.white} />
      <Path d="M190 66L244 14l54 52zM230 110l14-36 14 36z" fill={paint.tomato} />
      <Tree x={-230} y={116} scale={0.75} colour={light.foliage} />
    </Sky>
  );
}
