import type { ReactElement } from 'react';

import { Box, Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Stage } from '../../settings/stage';

export function Microphone({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Stage seed={seed} colours={colours}>
      <Stroke
        d="M-58-24v10a58 58 0 0 0 116 0v-10M0 46v60M-44 110h88"
        colour={colours.trim}
        width={9}
      />
      <Box x={-40} y={-112} width={80} height={138} rx={40} fill={paint.white} />
      <Stroke
        d="M-37-78h22M-37-60h22M-37-42h22M15-78h22M15-60h22M15-42h22"
        colour={colours.deep}
        width={6}
      />
      <Box x={-45} y={-28} width={90} height={16} rx={5} fill={colours.accent} />
    </Stage>
  );
}
