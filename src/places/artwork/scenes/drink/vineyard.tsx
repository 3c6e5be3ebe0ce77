import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Stroke, type SceneProps } from '../../canvas';
import { paint } from '../../colours';
import { Grapes } from '../../props/grapes';
import { Sky, daylight } from '../../settings/sky';

export function Vineyard({ seed }: SceneProps): ReactElement {
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Path d="M-300 30Q-160-40 0 6T300-10V200H-300z" fill={light.far} />
      <Path d="M-96 20v-44l26-20 26 20v8h40v36z" fill={paint.white} />
      <Path d="M-102-22l32-28 32 28-6 4-26-21-26 21zM-46-26H-8l10 14h-48z" fill={paint.tomato} />
      <Path d="M-78 20V0a8 8 0 0 1 16 0v20z" fill={paint.wood} />
      <Path d="M-300 50Q-40-14 300 44V200H-300z" fill={paint.dough} />
      <Path
        d="M-70 22L-300 110v44L-62 22zM-48 20L-220 200h70L-40 20zM-24 20L-70 200H0L-16 20zM2 20L80 200h74L10 20zM30 20L240 200h60v-20L40 20zM70 22L300 120V84L84 22z"
        fill={light.near}
      />
      <Stroke d="M300-150Q150-170 70-120V-70" colour={paint.wood} width={5} />
      <Grapes x={68} y={-28} scale={1.45} />
    </Sky>
  );
}
