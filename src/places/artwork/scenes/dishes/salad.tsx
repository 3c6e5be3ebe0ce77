import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Basil, Tomatoes } from '../../props/garnishes';
import { Bowl, Cutlery } from '../../props/tableware';
import { Tabletop } from '../../settings/tabletop';

export function Salad({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Tabletop seed={seed} colours={colours}>
      <Cutlery />
      <Bowl scale={2.4} colour={paint.white} filling={paint.pine} />
      <At turn={pick(seed, 'turn', [0, 120, 240])}>
        <Dots at="-46,-30 4,-54 50,-24 44,36 -6,54 -50,26" colour={paint.leaf} size={56} />
        <Basil x={-30} y={-44} scale={1.1} />
        <Stroke
          d="M14-56q34 4 42 34M6-38q26 4 32 26M-2-20q18 2 22 18"
          colour={paint.lime}
          width={14}
        />
        <Dots at="-50,14 -36,38 -12,52" colour="#D9EBB0" size={30} />
        <Dots at="-50,14 -36,38 -12,52" colour={paint.lime} size={14} />
        <Stroke d="M22 22a17 17 0 1 1 20 26M-58-20a15 15 0 0 1 24-14" colour="#B8609B" width={4} />
        <Tomatoes at="-18,-4 60,8 20,58 -18,-62" />
        <Path
          d="M2 14l14-4 4 14-14 4zM-44-14l13 3-3 13-13-3zM32-2l12 2-2 12-12-2z"
          fill={paint.white}
        />
      </At>
    </Tabletop>
  );
}
