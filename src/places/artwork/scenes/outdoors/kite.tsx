import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Stroke, type SceneProps } from '../../canvas';
import { paint } from '../../colours';
import { Tree } from '../../props/plants';
import { Sky, daylight } from '../../settings/sky';

export function Kite({ seed }: SceneProps): ReactElement {
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Path d="M-300 60Q-140 10 0 56T300 36V200H-300z" fill={light.far} />
      <Tree x={108} y={96} scale={0.7} colour={light.foliage} />
      <Tree x={-222} y={96} scale={0.8} colour={light.foliage} />
      <Path d="M-300 96Q-120 60 20 92T300 80V200H-300z" fill={light.middle} />
      <Stroke d="M-20-50Q40 40 20 130M-46 20q-10 30-40 22t-36 26" colour={paint.white} width={2} />
      <At x={-20} y={-50} turn={20}>
        <Path d="M0-54L48 0 0 76-48 0z" fill={paint.white} />
        <Path d="M0-54L48 0H-48L0 76z" fill={paint.tomato} />
      </At>
      <Path d="M-72 32l14 20 6-14-24 6zM-112 36l12 22 6-16-24 8z" fill={paint.tomato} />
      <Path d="M-76 122H56l30 46H-106z" fill={paint.white} />
      <Stroke
        d="M-82 136H62M-94 154H74M-44 124l-12 42M-10 124v42M24 124l12 42"
        colour={paint.salmon}
        width={5}
      />
      <Path d="M0 116h46l-5 28H5z" fill={paint.toast} />
      <Stroke d="M7 116a16 18 0 0 1 32 0" colour={paint.toast} width={4} />
    </Sky>
  );
}
