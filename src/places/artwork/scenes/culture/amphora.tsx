import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Stage } from '../../settings/stage';

export function Amphora({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Stage seed={seed} colours={colours}>
      <Path d="M-64 68H64v14H52v32H-52V82h-12z" fill={paint.cream} />
      <Stroke
        d="M-22-88C-84-104-78-54-54-44M22-88C84-104 78-54 54-44"
        colour={paint.toast}
        width={9}
      />
      <Path
        d="M-34-110h68q0 10-14 14v22C92-54 70 20 18 52l14 16h-64l14-16C-70 20-92-54-20-74v-22q-14-4-14-14z"
        fill="#D9773F"
      />
      <Path d="M-63-36H63q4 20-4 40H-59q-8-20-4-40z" fill={paint.charcoal} />
      <Stroke
        d="M-54-6v-20h18v20h18v-20H0v20h18v-20h18v20h18v-20M-42 18h84M-44-50h88"
        colour={paint.dough}
        width={3.5}
      />
    </Stage>
  );
}
