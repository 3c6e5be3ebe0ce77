import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Box, Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Stage } from '../../settings/stage';

export function IceSkate({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Stage seed={seed} colours={colours}>
      <Stroke d="M-96 106H84q24 0 26-22M-56 78v26M56 78v26" colour={paint.steel} width={9} />
      <Path d="M-84-98H-6C-6-30 10-6 62 10Q100 22 96 64H-88Q-98 20-80-10z" fill={paint.white} />
      <Path d="M-90 60H98v16H-30v8h-60z" fill={paint.toast} />
      <Box x={-92} y={-108} width={94} height={26} rx={13} fill={colours.accent} />
      <Stroke d="M-28-60h24M-24-38l24-4M-14-14l24-10M4 4l20-14" colour={colours.accent} width={6} />
    </Stage>
  );
}
