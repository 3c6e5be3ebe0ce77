import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Stroke, type SceneProps } from '../../canvas';
import { paint } from '../../colours';
import { Shrub, Tree } from '../../props/plants';
import { Sky, daylight } from '../../settings/sky';

export function Giraffe({ seed }: SceneProps): ReactElement {
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Path d="M-300 80Q-100 40 60 76T300 60V200H-300z" fill={light.far} />
      <Tree x={-136} y={130} scale={1.2} colour={light.foliage} />
      <Stroke d="M0-78l-2-26M20-76l6-26" colour={paint.wood} width={7} />
      <Path
        d="M10 200L4-20C-20-10-62-4-68-26C-72-48-28-82 6-82q22 0 30 14q18-18 34-12q-4 22-28 28L98 200z"
        fill={paint.yolk}
      />
      <Path
        d="M-52-54q16 16 10 42C-72-10-78-32-52-54zM18-6l22-4 6 24-24 6zM12 40l24 4-2 26-20-2zM44 40l14-4 8 34-20 2zM24 92l32-6 6 30-30 10zM18 146l26-2 4 30-28 4zM60 138l20-4 8 38-24 2z"
        fill={paint.toast}
      />
      <Circle cx={-10} cy={-52} r={5} fill={paint.charcoal} />
      <Shrub x={110} y={204} scale={1.7} colour={light.near} />
      <Shrub x={-30} y={210} scale={1.5} colour={light.middle} />
    </Sky>
  );
}
