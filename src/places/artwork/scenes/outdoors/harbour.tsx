import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Box, Ground, Stroke, type SceneProps } from '../../canvas';
import { paint } from '../../colours';
import { Sky, daylight } from '../../settings/sky';

export function Harbour({ seed }: SceneProps): ReactElement {
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Ground colour={light.water} top={50} />
      <Path d="M-70-78L300-130v90z" fill={paint.glass} />
      <Path d="M-100 80l14-140h32l14 140z" fill={paint.white} />
      <Path d="M-89-34h38l3 28h-44zM-94 22h48l3 28h-54zM-92-92l22-22 22 22z" fill={paint.tomato} />
      <Box x={-84} y={-92} width={28} height={28} fill={paint.butter} />
      <Box x={-94} y={-66} width={48} height={8} rx={3} fill={paint.charcoal} />
      <Path d="M-300 120V84l110-14 60 8h100l26 22 10 20z" fill={paint.slate} />
      <Path d="M74-14V82H20zM82 6l42 76H82z" fill={paint.white} />
      <Path d="M20 90H130l-18 22H38z" fill={paint.tomato} />
      <Stroke d="M30 128h90M-100 150h70M170 84h60M40 170h50" colour={paint.glass} width={4} />
    </Sky>
  );
}
