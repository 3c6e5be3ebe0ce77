import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Box, Dots, Stroke, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { Flames } from '../../props/flames';
import { Basil, Tomatoes } from '../../props/garnishes';
import { Counter } from '../../settings/room';

export function Skillet({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Flames x={-26} y={90} />
      <Box x={-98} y={88} width={138} height={14} rx={5} fill={paint.charcoal} />
      <At x={-28} y={12} turn={-10}>
        <Stroke d="M104-6l54-6" colour={paint.wood} width={15} />
        <Path d="M-96-14H104v12H86Q78 26 52 26H-58Q-88 26-96-14z" fill={paint.charcoal} />
        <Stroke d="M-76 0q6 14 22 14" colour={paint.sheen} width={5} />
      </At>
      <Stroke d="M-120-22C-136-90-70-132-10-116" colour={paint.glass} width={3} />
      <Tomatoes at="-88,-38 2,-84 26,-36" />
      <Stroke d="M-78-76q8-16 26-12M-26-30q14 4 24-8" colour={paint.yolk} width={9} />
      <Stroke d="M-58-26l12-8M32-72l12 12" colour={paint.orange} width={9} />
      <Basil x={-36} y={-58} scale={0.85} />
      <Dots at="-98,-66 -30,-100 8,-56 52,-42" colour={paint.white} size={5} />
    </Counter>
  );
}
