import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Box, Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Stage } from '../../settings/stage';

export function Padlock({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Stage seed={seed} colours={colours}>
      <Stroke d="M-70-10v-44a44 44 0 0 1 88 0v8" colour={paint.steel} width={20} />
      <Box x={-102} y={-16} width={152} height={126} rx={20} fill={colours.accent} />
      <Path d="M-36 46a20 20 0 1 1 20 0l6 34h-32z" fill={colours.deep} />
      <At x={92} y={-30} turn={12}>
        <Stroke d="M0 24a24 24 0 1 1 .1 0V128h22M0 106h16" colour={paint.yolk} width={12} />
      </At>
    </Stage>
  );
}
