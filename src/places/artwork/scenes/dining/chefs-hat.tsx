import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Sparkles } from '../../props/flourishes';
import { Counter } from '../../settings/room';

export function ChefsHat({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={132} ry={8} fill={paint.shade} />
      <Dots at="-52,-22 0,-52 52,-22" colour={paint.white} size={92} />
      <Path d="M-63-20H63L56 100H-56z" fill={paint.white} />
      <Stroke d="M-30 52l-5-46M0 52V-4M30 52l5-46" colour={paint.cream} width={6} />
      <Path d="M-58 66H58l-1 16H-57z" fill={colours.accent} />
      <Path d="M94 100q12-34 4-62h32q-8 28 4 62zM98 34a16 18 0 1 1 32 0z" fill={paint.wood} />
      <Stroke d="M98 36h32M114 2v1" colour={colours.trim} width={5} />
      <Path d="M-130 100l5-48h26l5 48z" fill={paint.glass} />
      <Path d="M-126 96l3-26h22l3 26zM-126 52a14 14 0 0 1 28 0z" fill={paint.white} />
      <Sparkles x={100} y={-76} />
    </Counter>
  );
}
