import { createElement, type ReactElement, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { At, Bars, Box, Ground } from '../canvas';
import { paint, type Colourway } from '../colours';
import { pick } from '../pick';
import { Bunting, Pendants, StringLights } from '../props/overhead';

const DISC = 'M-134 10a134 134 0 1 1 268 0a134 134 0 1 1-268 0z';
const ARCH =
  'M-122 90V-8a122 122 0 0 1 244 0V90zM-290 90V0a62 62 0 0 1 124 0V90zM166 90V0a62 62 0 0 1 124 0V90z';
const RAYS =
  'M0 90L-36-200h72zM0 90L112-200h96zM0 90L300-160v104zM0 90L300 16v74zM0 90L-112-200h-96zM0 90L-300-160v104zM0 90L-300 16v74z';
const SCALLOPS = `M-300 90V-10${'a30 30 0 0 1 60 0'.repeat(10)}V90z`;

type Props = { seed: string; colours: Colourway; children: ReactNode };

/** A wall and a surface, seen from the side. Things stand on the line y = 100. */
export function Room({ seed, colours, children }: Props): ReactElement {
  return (
    <At flip={pick(seed, 'flip', [false, true])}>
      <Ground colour={colours.ground} />
      <Path d={pick(seed, 'wall', [DISC, ARCH, RAYS, SCALLOPS])} fill={colours.glow} />
      <Ground colour={colours.deep} top={82} />
      <Bars d="M-300 171H300" colour={paint.shade} width={58} bar={18} gap={6} />
      <Box x={-300} y={134} width={600} height={8} fill={colours.glow} />
      {children}
    </At>
  );
}

/** A room with lights or flags strung overhead. */
export function Counter({ seed, colours, children }: Props): ReactElement {
  const overhead = pick(seed, 'overhead', [Pendants, StringLights, Bunting]);
  return (
    <Room seed={seed} colours={colours}>
      {createElement(overhead, { colours })}
      {children}
    </Room>
  );
}
