import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Box, Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Tomatoes } from '../../props/garnishes';
import { Counter } from '../../settings/room';

export function Cake({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={70} ry={7} fill={paint.shade} />
      <Path
        d="M-116 52h232q-4 14-22 14H14q0 24 30 28v8h-88v-8q30-4 30-28h-80q-18 0-22-14z"
        fill={paint.white}
      />
      <Box x={-90} y={-46} width={180} height={98} fill={paint.wood} />
      <Path d="M-90 0H90v10H-90zM-90 26H90v10H-90z" fill={paint.cream} />
      <Path
        d="M-94-40q0-16 16-16H78q16 0 16 16v22a10 10 0 0 1-20 0a11 11 0 0 0-22 0v14a10 10 0 0 1-20 0v-16a11 11 0 0 0-22 0a10 10 0 0 1-20 0a11 11 0 0 0-22 0V4a10 10 0 0 1-20 0v-22a11 11 0 0 0-22 0a10 10 0 0 1-20 0z"
        fill={pick(seed, 'icing', [paint.white, paint.butter])}
      />
      <Dots at="-60,-60 0,-60 60,-60" colour={paint.pink} size={30} />
      <Tomatoes at="-60,-80 0,-80 60,-80" />
      <Stroke
        d="M-60-90q0-10 8-14M0-90q0-10 8-14M60-90q0-10 8-14"
        colour={paint.pine}
        width={2.5}
      />
    </Counter>
  );
}
