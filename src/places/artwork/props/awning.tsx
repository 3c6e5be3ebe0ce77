import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Box, type Placement } from '../canvas';
import { paint } from '../colours';

const STRIPE = 'h28v42a14 14 0 0 1-28 0z';

/** Placed by the middle of its top edge. */
export function Awning({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Box x={-120} y={30} width={240} height={36} fill={paint.shade} />
      <Path d={`M-126 0${`${STRIPE}m56 0`.repeat(5)}`} fill={colour} />
      <Path d={`M-98 0${`${STRIPE}m56 0`.repeat(4)}`} fill={paint.white} />
      <Box x={-126} width={252} height={34} fill={paint.faintShade} />
    </At>
  );
}
