import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Ground, Stroke, type SceneProps } from '../../canvas';
import { paint } from '../../colours';
import { Fir } from '../../props/plants';
import { Sky, daylight } from '../../settings/sky';

export function Lake({ seed }: SceneProps): ReactElement {
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Path d="M-300 40V0Q-190-70-70-6Q40-60 150-10T300-20V40z" fill={light.far} />
      <Ground colour={light.water} top={36} />
      <Stroke d="M30 54h70M-20 122h90M90 146h50M-60 60h30" colour={paint.glass} width={4} />
      <Path
        d="M-300 30H-60q-10 26-60 40Q-70 130-130 200H-300zM300 30H130q30 30 170 50z"
        fill={light.middle}
      />
      <Fir x={-112} y={56} scale={1.25} colour={paint.pine} />
      <Fir x={-176} y={96} scale={1.3} colour={light.near} />
      <Fir x={196} y={48} scale={0.9} colour={paint.pine} />
      <Path d="M10 86q0-34 18-34t18 34z" fill={paint.yolk} />
      <Circle cx={28} cy={41} r={11} fill={paint.cocoa} />
      <Path d="M-48 72Q28 94 104 72Q96 106 60 106H-4Q-40 106-48 72z" fill={paint.tomato} />
      <Stroke d="M52 52L14 118" colour={paint.cream} width={5} />
    </Sky>
  );
}
