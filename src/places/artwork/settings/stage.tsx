import type { ReactElement, ReactNode } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { At, Dots, Ground } from '../canvas';
import { paint, type Colourway } from '../colours';
import { pick } from '../pick';
import { Sparkles } from '../props/flourishes';

/** Crossed spotlights over a floor. Things stand on the line y = 110. */
export function Stage({
  seed,
  colours,
  children,
}: {
  seed: string;
  colours: Colourway;
  children: ReactNode;
}): ReactElement {
  return (
    <At flip={pick(seed, 'flip', [false, true])}>
      <Ground colour={colours.ground} />
      <Path d="M-190-200h40L130 110H-90zM190-200h-40L-130 110H90z" fill={colours.glow} />
      <Ground colour={colours.deep} top={92} />
      <Ellipse cy={112} rx={140} ry={20} fill={paint.lamplight} />
      <Sparkles x={-112} y={-60} />
      <Sparkles x={216} y={10} scale={0.8} />
      <Dots at="116,-40 -30,-160 44,-140 -220,-20 -190,50 250,-70" colour={colours.trim} size={6} />
      {children}
    </At>
  );
}
