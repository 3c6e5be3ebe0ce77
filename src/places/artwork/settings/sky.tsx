import type { ReactElement, ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { At, Ground, Stroke, type Placement } from '../canvas';
import { paint } from '../colours';
import { pick, type Options } from '../pick';

/** The sky's colours, then the land's from the horizon forwards. */
type Daylight = {
  sky: string;
  haze: string;
  sun: string;
  water: string;
  far: string;
  middle: string;
  near: string;
  foliage: string;
};

const daylights: Options<Daylight> = [
  {
    sky: '#9FD3E6',
    haze: '#CDE9EC',
    sun: '#FFD666',
    water: '#3FA3C0',
    far: '#9CCB9A',
    middle: '#68AE74',
    near: '#3F8C5D',
    foliage: '#23684A',
  },
  {
    sky: '#F8CF94',
    haze: '#FCE5B8',
    sun: '#F0803F',
    water: '#45A5A8',
    far: '#BCC57E',
    middle: '#85A95F',
    near: '#54864F',
    foliage: '#2F6345',
  },
  {
    sky: '#F2A596',
    haze: '#F9CDAE',
    sun: '#FFF0C2',
    water: '#4F8FB0',
    far: '#A7B79A',
    middle: '#619A80',
    near: '#3A7567',
    foliage: '#24544F',
  },
  {
    sky: '#B5D9D2',
    haze: '#E4EBD2',
    sun: '#F6A94A',
    water: '#4A9FAE',
    far: '#DCC780',
    middle: '#B5AE58',
    near: '#7E8E46',
    foliage: '#D2632F',
  },
  {
    sky: '#A99BD6',
    haze: '#E3BCD2',
    sun: '#FFE2A0',
    water: '#5680BD',
    far: '#8FA9B8',
    middle: '#5A8F92',
    near: '#396C72',
    foliage: '#254C5A',
  },
  {
    sky: '#B4DDF0',
    haze: '#E2F1EE',
    sun: '#FFCF5C',
    water: '#52B2CC',
    far: '#B9DB96',
    middle: '#8BC473',
    near: '#5AA35F',
    foliage: '#EC8FA9',
  },
];

export function daylight(seed: string): Daylight {
  return pick(seed, 'daylight', daylights);
}

function Cloud(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Path
        d="M-36 0a13 13 0 0 1 2-26a23 23 0 0 1 43-7a16 16 0 0 1 23 11A11 11 0 0 1 34 0z"
        fill={paint.white}
      />
    </At>
  );
}

/** Open air. The scene paints its own land or sea, from about y = 30 down. */
export function Sky({ seed, children }: { seed: string; children: ReactNode }): ReactElement {
  const light = daylight(seed);
  return (
    <At flip={pick(seed, 'flip', [false, true])}>
      <Ground colour={light.sky} />
      <Ellipse cy={90} rx={380} ry={160} fill={light.haze} />
      <At x={88} y={pick(seed, 'sun', [-124, -96, -64])}>
        <Circle r={46} fill={paint.sheen} />
        <Circle r={31} fill={light.sun} />
      </At>
      <Cloud x={-100} y={-136} />
      <Cloud x={246} y={-54} scale={0.8} />
      <Cloud x={-236} y={-48} scale={0.7} />
      <Stroke
        d="M-8-160q9-7 15 2q6-9 15-2M26-176q7-5 11 2q4-7 11-2"
        colour={paint.shade}
        width={3}
      />
      {children}
    </At>
  );
}
