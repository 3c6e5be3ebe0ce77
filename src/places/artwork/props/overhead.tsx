import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Dots, Stroke, type Placement } from '../canvas';
import { paint, type Colourway } from '../colours';

const BULBS =
  '-255,-158 -205,-151 -158,-161 -84,-154 -42,-140 0,-135 42,-140 84,-154 158,-161 205,-151 255,-158';

export function StringLights(): ReactElement {
  return (
    <>
      <Stroke
        d="M-300-184Q-210-132-120-184Q0-100 120-184Q210-132 300-184"
        colour={paint.glass}
        width={2}
      />
      <Dots at={BULBS} colour={paint.lamplight} size={28} />
      <Dots at={BULBS} colour={paint.butter} size={12} />
    </>
  );
}

export function Bunting({ colours }: { colours: Colourway }): ReactElement {
  return (
    <>
      <Path
        d="M-256-185l32 5-21 29zM-136-167l32 3-19 31zM-16-160h32l-16 32zM104-164l32-3-13 34zM224-180l32-5-11 34z"
        fill={colours.accent}
      />
      <Path
        d="M-216-178l32 5-20 29zM-96-164l32 3-18 31zM24-160l32-1-15 32zM144-168l32-4-12 34z"
        fill={paint.white}
      />
      <Path
        d="M-176-172l32 4-20 30zM-56-161l32 1-17 31zM64-161l32-3-14 34zM184-173l32-5-12 34z"
        fill={colours.trim}
      />
      <Stroke d="M-300-195Q0-125 300-195" colour={paint.white} width={2.5} />
    </>
  );
}

/** Placed by the middle of its rim. */
export function Pendant({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Circle cy={4} r={26} fill={paint.lamplight} />
      <Circle cy={2} r={10} fill={paint.butter} />
      <Path d="M-28 0a28 27 0 0 1 22-26v-7h5v-140h2v140h5v7a28 27 0 0 1 22 26z" fill={colour} />
    </At>
  );
}

export function Pendants({ colours }: { colours: Colourway }): ReactElement {
  return (
    <>
      <Pendant x={-104} y={-138} colour={colours.accent} />
      <Pendant x={104} y={-150} colour={colours.trim} />
    </>
  );
}
