import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Stage } from '../../settings/stage';

export function LiveMusic({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Stage seed={seed} colours={colours}>
      <Stroke d="M20 112l14-24M104 112L90 88M112-26V40" colour={paint.steel} width={4} />
      <Path d="M80-24q32-22 64-8z" fill={paint.yolk} />
      <Circle cx={62} cy={48} r={60} fill={colours.accent} />
      <Circle cx={62} cy={48} r={49} fill={paint.white} />
      <Circle cx={62} cy={48} r={18} fill={colours.trim} />
      <At x={-66} y={110} turn={10}>
        <Path
          d="M0 0C-62 0-66-52-42-76C-30-90-54-128 0-132C54-128 30-90 42-76C66-52 62 0 0 0z"
          fill={paint.crust}
        />
        <Path
          d="M-7-100v-98l-5-4v-30h24v30l-5 4v98a18 18 0 1 1-14 0zM-20-42h40v10h-40z"
          fill={paint.cocoa}
        />
        <Stroke d="M-3-38V-220M3-38V-220" colour={paint.cream} width={1.2} />
      </At>
    </Stage>
  );
}
