import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Bars, Ground, Stroke, type SceneProps } from '../../canvas';
import { paint } from '../../colours';
import { Sky, daylight } from '../../settings/sky';

export function Viewpoint({ seed }: SceneProps): ReactElement {
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Path d="M-300 70L-200-30l60 54L-56-92 40 30 130-34 300 80V200H-300z" fill={light.water} />
      <Path d="M-56-92l36 46-22-6-12 16-14-18-20 6z" fill={paint.white} />
      <Path d="M-300 60Q-180 20-40 70T300 50V200H-300z" fill={light.middle} />
      <Ground colour={paint.decking} top={140} />
      <Stroke d="M-300 92H300M-300 116H300" colour={paint.wood} width={7} />
      <Bars d="M-284 113H300" colour={paint.wood} width={62} bar={9} gap={61} />
      <Stroke d="M40 20V70M40 70L8 164M40 70l32 94" colour={paint.charcoal} width={7} />
      <At x={40} y={10} turn={16}>
        <Path d="M-62-19L54-12V12L-62 19z" fill={paint.white} />
        <Path d="M-78-23h22v46h-22zM52-8h22V8H52zM-8-16H8v32H-8z" fill={paint.tomato} />
      </At>
    </Sky>
  );
}
