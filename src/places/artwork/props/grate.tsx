import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { Dots, Stroke } from '../canvas';
import { paint } from '../colours';

/** A round barbecue from above, with embers under its bars. */
export function Grate(): ReactElement {
  return (
    <>
      <Circle cx={5} cy={8} r={120} fill={paint.shade} />
      <Stroke d="M-114-20h-20v40h20M114-20h20v40h-20" colour={paint.charcoal} width={9} />
      <Circle r={119} fill={paint.charcoal} />
      <Dots at="-70,40 70,-50 10,30 -30,-80 84,10 20,88 -88,-10" colour="#8F2F22" size={34} />
      <Dots at="-74,44 76,-54 14,34 -26,-88 90,4 24,92 -94,-12" colour={paint.orange} size={11} />
      <Stroke
        d="M-60-90H60M-90-60H90M-104-30H104M-108 0H108M-104 30H104M-90 60H90M-60 90H60M-109 0a109 109 0 1 1 218 0a109 109 0 1 1-218 0"
        colour="#77747F"
        width={3.5}
      />
    </>
  );
}
