import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { Bars, Ground, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';

export function SwimmingPool({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <>
      <Ground colour={paint.water} />
      <Stroke
        d={[-170, -80, -26, 30, 84, 172]
          .map((y) => `M-300 ${y}q25-16 50 0${'t50 0'.repeat(11)}`)
          .join('')}
        colour={paint.sheen}
        width={6}
      />
      <Stroke d="M-300-130H300M-300 130H300" colour={paint.white} width={11} />
      <Bars d="M-300-130H300M-300 130H300" colour={colours.accent} width={12} bar={24} />
      <Circle cx={8} cy={12} r={68} fill="none" stroke={paint.faintShade} strokeWidth={48} />
      <Circle r={68} fill="none" stroke={paint.white} strokeWidth={48} />
      <Bars
        d="M-68 0a68 68 0 1 1 136 0a68 68 0 1 1-136 0"
        colour={paint.tomato}
        width={48}
        bar={53.4}
      />
      <Stroke d="M-72-30A78 78 0 0 1-24-74" colour={paint.glass} width={7} />
    </>
  );
}
