import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Box, Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Cloth } from '../../settings/tabletop';

export function Chocolates({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <>
      <Cloth seed={seed} colours={colours} />
      <At turn={pick(seed, 'turn', [-9, 8])}>
        <Box x={-119} y={-82} width={248} height={180} rx={18} fill={paint.shade} />
        <Box x={-124} y={-90} width={248} height={180} rx={18} fill={colours.accent} />
        <Box x={-112} y={-78} width={224} height={156} rx={10} fill={paint.cream} />
        <Dots at="-72,-37 0,-37 72,-37 -72,37 0,37 72,37" colour={paint.yolk} size={66} />
        <Dots at="-72,-37 72,37" colour={paint.cocoa} size={52} />
        <Dots at="72,-37 -72,37" colour={paint.white} size={52} />
        <Box x={-22} y={-59} width={44} height={44} rx={10} fill={paint.wood} />
        <Path d="M0 62C-44 32-20 2 0 22C20 2 44 32 0 62z" fill={paint.tomato} />
        <Stroke
          d="M-88-44l10 20 2-28 12 28 2-26 8 16M56-44l10 20 2-28 12 28 2-26 8 16M-10-47l20 20M10-47l-20 20"
          colour={paint.crust}
          width={3}
        />
        <Dots at="-80,30 -64,34 -74,46 72,37" colour={paint.pink} size={7} />
      </At>
    </>
  );
}
