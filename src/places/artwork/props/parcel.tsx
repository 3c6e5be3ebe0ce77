import type { ReactElement } from 'react';

import { At, Box, Stroke, type Placement } from '../canvas';
import { paint } from '../colours';

/** Placed by the middle of its foot. */
export function Parcel({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Box x={-24} y={-40} width={48} height={40} rx={3} fill={colour} />
      <Stroke
        d="M0-2V-40c-26-22-22 6 0 0c26-22 22 6 0 0M-22-22h44"
        colour={paint.white}
        width={3.5}
      />
    </At>
  );
}
