import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Box, Ground, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Tree } from '../../props/plants';
import { Sky, daylight } from '../../settings/sky';

export function Museum({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Tree x={-206} y={104} scale={0.9} colour={light.foliage} />
      <Tree x={206} y={104} scale={0.9} colour={light.foliage} />
      <Ground colour={light.middle} top={96} />
      <Path d="M-80 110H80l50 90H-130z" fill={paint.paving} />
      <Box x={-108} y={-36} width={216} height={122} fill="#B99878" />
      <Path d="M-68-24h32v66l-16-12-16 12zM36-24h32v66L52 30 36 42z" fill={colours.accent} />
      <Path d="M-14 84V34a14 14 0 0 1 28 0V84z" fill={paint.cocoa} />
      <Path
        d="M-104-30h24V84h-24zM-34-30h16V84h-16zM18-30h16V84H18zM80-30h24V84H80zM-128-44L0-108 128-44v16h-256zM-122 82h244v14h12v16h-268V96h12z"
        fill={paint.white}
      />
      <Path d="M-84-50L0-92 84-50zM-122 94h244v5h-244z" fill={paint.cream} />
      <Circle cy={-66} r={10} fill={paint.yolk} />
    </Sky>
  );
}
