import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { At, Bars, Ground, Stroke, type SceneProps } from '../../canvas';
import { paint } from '../../colours';
import { Sky, daylight } from '../../settings/sky';

export function Pitch({ seed }: SceneProps): ReactElement {
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Ground colour={light.middle} top={40} />
      <Bars d="M0 40V200" colour={paint.sheen} width={600} bar={26} />
      <Bars d="M-118-14H120" colour={paint.shade} width={116} bar={2} gap={16} />
      <Bars d="M0-70V44" colour={paint.shade} width={240} bar={2} gap={16} />
      <Stroke d="M-122 46V-72H122V46M-300 48H300" colour={paint.white} width={7} />
      <Ellipse cy={126} rx={54} ry={9} fill={paint.shade} />
      <At y={68} turn={12}>
        <Circle r={58} fill={paint.white} />
        <Path
          d="M0-21L20-6 12 17h-24L-20-6zM-17-55q17-6 34 0L0-42zM47-34q11 15 11 33L40-13zM47 34q-11 15-28 21l6-21zM-47 34q11 15 28 21l-6-21zM-47-34q-11 15-11 33l18-12z"
          fill={paint.charcoal}
        />
        <Stroke
          d="M0-21V-42M20-6l20-7M12 17l13 17M-12 17l-13 17M-20-6l-20-7"
          colour={paint.charcoal}
          width={2}
        />
      </At>
    </Sky>
  );
}
