import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Box, Dots, Ground, Stroke, type SceneProps } from '../../canvas';
import { paint } from '../../colours';
import { Bench, LampPost } from '../../props/furniture';
import { Tree } from '../../props/plants';
import { Sky, daylight } from '../../settings/sky';

export function Fountain({ seed }: SceneProps): ReactElement {
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Tree x={-150} y={76} scale={0.9} colour={light.foliage} />
      <Tree x={160} y={76} scale={0.8} colour={light.near} />
      <Box x={-300} y={40} width={600} height={40} fill={light.middle} />
      <Ground colour={paint.paving} top={72} />
      <Ellipse cy={124} rx={130} ry={10} fill={paint.shade} />
      <Stroke
        d="M0-40C-4-112-62-100-70-30M0-40C4-112 62-100 70-30M0-40V-104M-56 6Q-88 14-90 76M56 6Q88 14 90 76"
        colour={light.water}
        width={6}
      />
      <Ellipse cy={80} rx={112} ry={14} fill={light.water} />
      <Path
        d="M-16 82l8-48Q-54 30-60 2H-6v-26q-22-2-26-20h64Q28-26 6-24V2H60Q54 30 8 34l8 48zM-120 80Q0 106 120 80l-6 36Q0 138-114 116z"
        fill={paint.white}
      />
      <Stroke d="M-110 98Q0 122 110 98" colour={paint.cream} width={5} />
      <Dots at="-74,-16 74,-16 -22,-106 22,-106" colour={paint.white} size={6} />
      <LampPost x={-240} y={110} />
      <Bench x={240} y={110} scale={0.8} />
    </Sky>
  );
}
