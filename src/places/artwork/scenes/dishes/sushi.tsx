import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { At, Box, Dots, Stroke, type Placement, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { pick } from '../../pick';
import { Board, Bowl, Chopsticks } from '../../props/tableware';
import { Cloth } from '../../settings/tabletop';

function Maki({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Circle r={28} fill={paint.seaweed} />
      <Circle r={22} fill={paint.white} />
      <Circle cx={-2} r={10} fill={colour} />
      <Dots at="8,5" colour={paint.lime} size={10} />
    </At>
  );
}

function Nigiri({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Box x={-23} y={-35} width={46} height={70} rx={20} fill={paint.white} />
      <Box x={-18} y={-38} width={36} height={74} rx={14} fill={colour} />
      <Stroke d="M-13-18l26-10M-13 26l26-10" colour={paint.glass} width={3} />
      <Box x={-24} y={-7} width={48} height={14} rx={2} fill={paint.seaweed} />
    </At>
  );
}

export function Sushi({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <>
      <Cloth seed={seed} colours={colours} />
      <At turn={pick(seed, 'turn', [-8, 6])}>
        <Board />
        <Nigiri x={-78} y={-32} turn={12} colour={paint.salmon} />
        <Nigiri x={-20} y={-32} turn={12} colour={paint.tomato} />
        <Nigiri x={38} y={-32} turn={12} colour={paint.yolk} />
        <Maki x={-76} y={43} colour={paint.salmon} />
        <Maki x={-14} y={43} colour={paint.tomato} />
        <Maki x={48} y={43} colour={paint.orange} />
        <Dots at="88,-46 98,-34 86,-28" colour={paint.pink} size={22} />
        <Dots at="96,22 100,32 91,31" colour={paint.lime} size={17} />
      </At>
      <Bowl x={96} y={-142} scale={0.85} colour={paint.white} filling={paint.cocoa} />
      <Bowl x={-238} colour={colours.accent} filling={paint.lime} />
      <Chopsticks y={132} turn={-84} scale={1.15} colour={paint.white} />
    </>
  );
}
