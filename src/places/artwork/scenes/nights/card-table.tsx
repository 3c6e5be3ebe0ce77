import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Bars, Box, Dots, type Placement, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Cloth } from '../../settings/tabletop';

const HEART = 'M0 28C-46-4-22-38 0-14C22-38 46-4 0 28z';
const SPADE = 'M0-30C44 2 22 28 4 14l6 16h-20l6-16C-22 28-44 2 0-30z';
const DIAMOND = 'M0-30L22 0 0 30-22 0z';

function PlayingCard({
  suit,
  colour,
  ...placement
}: Placement & { suit: string; colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Box x={-54} y={-68} width={104} height={144} rx={12} fill={paint.shade} />
      <Box x={-50} y={-70} width={100} height={140} rx={10} fill={paint.white} />
      <Path d={suit} fill={colour} />
    </At>
  );
}

function Token({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Circle r={28} fill={colour} />
      <Bars
        d="M-24 0a24 24 0 1 1 48 0a24 24 0 1 1-48 0"
        colour={paint.white}
        width={7}
        bar={9}
        gap={9.8}
      />
      <Circle r={14} fill={paint.glass} />
    </At>
  );
}

export function CardTable({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <>
      <Cloth seed={seed} colours={colours} />
      <PlayingCard x={-68} y={-10} turn={-20} suit={DIAMOND} colour={paint.tomato} />
      <PlayingCard x={68} y={-10} turn={20} suit={HEART} colour={paint.tomato} />
      <PlayingCard y={-26} suit={SPADE} colour={paint.charcoal} />
      <Token x={-56} y={104} colour={colours.accent} />
      <Token x={-6} y={88} colour={colours.trim} />
      <At x={72} y={108} turn={18}>
        <Box x={-23} y={-23} width={46} height={46} rx={9} fill={paint.white} />
        <Dots at="-11,-11 11,-11 0,0 -11,11 11,11" colour={paint.charcoal} size={8} />
      </At>
    </>
  );
}
