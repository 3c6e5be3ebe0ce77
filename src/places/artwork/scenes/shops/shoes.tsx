import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Box, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Counter } from '../../settings/room';

export function Shoes({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={106} rx={122} ry={8} fill={paint.shade} />
      <Box x={-100} y={44} width={200} height={60} fill={colours.trim} />
      <Box x={-108} y={34} width={216} height={20} rx={3} fill={paint.cream} />
      <Path
        d="M-112 14V-70q30 22 62 0l16-18C-10-50 30-34 76-28Q116-22 116 14z"
        fill={colours.accent}
      />
      <Path
        d="M70-29Q116-24 118 12v8q0 14-14 14H-102q-14 0-14-14V8H56q-2-24 14-37z"
        fill={paint.white}
      />
      <Stroke
        d="M-24-66l-16 14M-6-52l-14 16M14-42L2-24M34-36l-8 16"
        colour={paint.white}
        width={6}
      />
      <Path d="M-112-34q40 6 44 42h-44z" fill={paint.glass} />
      <Stroke d="M-108 21H110" colour={colours.deep} width={3} />
    </Counter>
  );
}
