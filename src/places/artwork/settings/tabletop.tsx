import { createElement, type ReactElement, type ReactNode } from 'react';

import { At, Bars, Box, Ground, Stroke } from '../canvas';
import { paint, type Colourway } from '../colours';
import { pick } from '../pick';
import { Sprig } from '../props/garnishes';
import { BreadPlate, Greens, LemonWater } from '../props/tableware';

function Gingham(): ReactElement {
  return (
    <>
      <Bars d="M-312 0H300" colour={paint.sheen} width={400} bar={25} />
      <Bars d="M0-212V200" colour={paint.sheen} width={600} bar={25} />
    </>
  );
}

function Ticking(): ReactElement {
  return (
    <>
      <Bars d="M-300 0H300" colour={paint.sheen} width={400} bar={20} gap={32} />
      <Bars d="M-266 0H300" colour={paint.sheen} width={400} bar={4} gap={48} />
    </>
  );
}

function Planks(): ReactElement {
  return (
    <>
      <Bars d="M0-204V200" colour={paint.shade} width={600} bar={3} gap={55} />
      <Stroke
        d="M-280-172h150M40-180h120M-190-116h70M130-108h140M-270-4h90M170 6h110M-200 112h90M90 122h150M-60 172H70"
        colour={paint.sheen}
        width={3}
      />
    </>
  );
}

function Lattice(): ReactElement {
  return (
    <At turn={45}>
      <Bars d="M-360 0H360" colour={paint.sheen} width={720} bar={4} gap={40} />
      <Bars d="M0-360V360" colour={paint.sheen} width={720} bar={4} gap={40} />
    </At>
  );
}

function Runner(): ReactElement {
  return (
    <>
      <Box x={-84} y={-200} width={168} height={400} fill={paint.shade} />
      <Bars d="M-72-200V200M72-200V200" colour={paint.glass} width={3} bar={9} gap={7} />
    </>
  );
}

type Props = { seed: string; colours: Colourway; children: ReactNode };

export function Cloth({ seed, colours }: Omit<Props, 'children'>): ReactElement {
  return (
    <>
      <Ground colour={colours.ground} />
      {createElement(pick(seed, 'cloth', [Runner, Ticking, Planks, Lattice, Gingham]))}
    </>
  );
}

/** A laid table from above, with room for one dish in the middle. */
export function Tabletop({ seed, colours, children }: Props): ReactElement {
  return (
    <>
      <Cloth seed={seed} colours={colours} />
      <At flip={pick(seed, 'flip', [false, true])}>
        <LemonWater x={112} y={-142} />
        {createElement(pick(seed, 'side', [BreadPlate, Greens]), { x: -116, y: 152, turn: -24 })}
        <Sprig x={-142} y={-124} turn={56} scale={0.8} colour={paint.glass} />
        <Greens x={246} y={44} />
        <LemonWater x={-232} y={-40} />
      </At>
      {children}
    </>
  );
}
