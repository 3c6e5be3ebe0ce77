import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Bars, Box, Stroke, type Placement } from '../canvas';
import { paint } from '../colours';

// Everything here is placed by the middle of its foot.

/** Faces right. */
export function Chair({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Stroke d="M-24 0l5-48-7-58M22 0l-4-48M-21-22h41" colour={colour} width={5} />
      <Stroke d="M-19-50h39M-25-104l4 30" colour={colour} width={10} />
    </At>
  );
}

export function BistroTable({
  colour,
  ...placement
}: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Stroke d="M0-70V-10M-22 0Q0-22 22 0" colour={paint.charcoal} width={5} />
      <Path d="M-52-82H52l5 34H-57z" fill={paint.white} />
      <Bars d="M-52-56H54" colour={colour} width={7} bar={7} />
    </At>
  );
}

export function Stool({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Stroke d="M-20 0l8-66M20 0l-8-66M-16-26h32" colour={paint.steel} width={4} />
      <Box x={-26} y={-80} width={52} height={16} rx={8} fill={colour} />
    </At>
  );
}

export function Bench(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Stroke d="M-38 0v-56M38 0v-56" colour={paint.charcoal} width={5} />
      <Stroke d="M-48-54h96M-48-42h96" colour={paint.toast} width={8} />
      <Stroke d="M-53-25H53" colour={paint.crust} width={9} />
    </At>
  );
}

export function LampPost(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Circle cy={-136} r={28} fill={paint.lamplight} />
      <Path d="M-13-148h26l-5 26H-8z" fill={paint.butter} />
      <Path d="M-17-147L0-162l17 15zM-9-123H9l-6 8v95l5 20H-8l5-20v-95z" fill={paint.charcoal} />
    </At>
  );
}

export function Parasol({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Stroke d="M0 0V-186" colour={paint.white} width={4} />
      <Path
        d="M-105-130Q-70-176 0-182Q70-176 105-130q-21 14-42 0q-21 14-42 0q-21 14-42 0q-21 14-42 0q-21 14-42 0z"
        fill={colour}
      />
      <Path
        d="M0-182Q-44-168-63-130q21 14 42 0Q-16-164 0-182Q44-168 63-130q-21 14-42 0Q16-164 0-182z"
        fill={paint.white}
      />
    </At>
  );
}
