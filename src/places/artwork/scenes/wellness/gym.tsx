import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { At, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Sparkles } from '../../props/flourishes';
import { Pendants } from '../../props/overhead';
import { Room } from '../../settings/room';

export function Gym({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Room seed={seed} colours={colours}>
      <Pendants colours={colours} />
      <Ellipse cy={112} rx={136} ry={9} fill={paint.shade} />
      <Stroke d="M-2-14C-30-98 110-98 82-14" colour={paint.charcoal} width={17} />
      <Path d="M4 100a70 70 0 1 1 72 0z" fill={colours.accent} />
      <Stroke d="M62-6q22 12 28 36" colour={paint.glass} width={7} />
      <At x={-40} y={76}>
        <Stroke d="M-92 0H92" colour={paint.steel} width={13} />
        <Stroke d="M-48-32v64M48-32v64" colour={paint.white} width={20} />
        <Stroke d="M-70-20v40M70-20v40" colour={colours.trim} width={18} />
      </At>
      <Sparkles x={-84} y={-30} />
    </Room>
  );
}
