import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Box, Dots, Stroke, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { Pendant } from '../../props/overhead';
import { Room } from '../../settings/room';

export function Gallery({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <Room seed={seed} colours={colours}>
      <Path d="M-12-160h24L130 40H-130z" fill={paint.lamplight} />
      <Pendant y={-156} scale={0.8} colour={paint.charcoal} />
      <Box x={-98} y={-94} width={204} height={156} fill={paint.shade} />
      <Path d="M-102-100H102V56H-102zM-272-64h80V36h-80zM192-64h80V36h-80z" fill={paint.yolk} />
      <Path d="M-91-89H91V45H-91zM-264-56h64V28h-64zM200-56h64V28h-64z" fill={paint.white} />
      <Path
        d="M-76 32V-24a42 42 0 0 1 84 0V32h-26V-24a16 16 0 0 0-32 0V32zM210 18l22-62 22 62z"
        fill={colours.accent}
      />
      <Dots at="48,-50 -232,-14" colour={colours.ground} size={50} />
      <Path d="M16 32L48-20 80 32z" fill={colours.deep} />
      <Stroke d="M-96 82Q0 136 96 82" colour={paint.tomato} width={7} />
      <Stroke d="M-100 76v48M-114 126h28M100 76v48M86 126h28" colour={paint.yolk} width={7} />
      <Dots at="-100,72 100,72" colour={paint.yolk} size={17} />
    </Room>
  );
}
