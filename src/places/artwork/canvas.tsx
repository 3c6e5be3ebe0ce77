import type { ReactElement, ReactNode } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';

/** `seed` is the place's id. It decides a scene's colours and arrangement. */
export type SceneProps = { seed: string };
export type Scene = (props: SceneProps) => ReactElement;

/**
 * 600 by 400, with 0,0 in the middle, cropped to fill its parent. A tall card shows about 145 to
 * each side and a banner about 110 above and below, so a scene keeps its subject within those.
 */
export function Canvas({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-300 -200 600 400"
      preserveAspectRatio="xMidYMid slice"
    >
      {children}
    </Svg>
  );
}

type BoxProps = {
  x?: number;
  y?: number;
  width: number;
  height: number;
  rx?: number;
  fill: string;
};

/** A rectangle. react-native-svg's types deprecate `x` and `y` on every element, `Rect` included. */
export function Box({ x = 0, y = 0, ...shape }: BoxProps): ReactElement {
  return <Rect transform={`translate(${x} ${y})`} {...shape} />;
}

/** Paints the canvas from side to side, from `top` to its bottom edge. */
export function Ground({ colour, top = -200 }: { colour: string; top?: number }): ReactElement {
  return <Box x={-300} y={top} width={600} height={200 - top} fill={colour} />;
}

export type Placement = { x?: number; y?: number; scale?: number; turn?: number; flip?: boolean };

export function At({
  x = 0,
  y = 0,
  scale = 1,
  turn = 0,
  flip = false,
  children,
}: Placement & { children: ReactNode }): ReactElement {
  const across = flip ? -scale : scale;
  return (
    <G transform={`translate(${x} ${y}) rotate(${turn}) scale(${across} ${scale})`}>{children}</G>
  );
}

type StrokeProps = { d: string; colour: string; width: number };

export function Stroke({ d, colour, width }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={colour}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Bars across a line, `width` long: a whole run of stripes, planks or keys in one node. */
export function Bars({
  d,
  colour,
  width,
  bar,
  gap = bar,
}: StrokeProps & { bar: number; gap?: number }): ReactElement {
  return (
    <Path d={d} fill="none" stroke={colour} strokeWidth={width} strokeDasharray={[bar, gap]} />
  );
}

/** Any number of dots in one node. `at` lists their centres: `"0,0 12,-8"`. */
export function Dots({
  at,
  colour,
  size,
}: {
  at: string;
  colour: string;
  size: number;
}): ReactElement {
  const specks = at.split(' ').map((centre) => `M${centre}h.01`);
  return <Stroke d={specks.join('')} colour={colour} width={size} />;
}
