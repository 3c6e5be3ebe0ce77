import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { At, Dots, Ground, Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Sparkles } from '../../props/flourishes';

export function Planets({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <>
      <Ground colour={colours.ground} />
      <Circle r={140} fill={colours.glow} />
      <Dots
        at="-120,-140 -40,-170 60,-150 130,-60 -140,70 -60,150 40,170 120,130 -220,-40 -260,60 200,30 250,-80"
        colour={paint.white}
        size={4}
      />
      <At turn={-18}>
        <Stroke d="M-126 0a126 34 0 0 1 252 0" colour={colours.trim} width={13} />
        <Circle r={76} fill={colours.accent} />
        <Stroke d="M-48-44H20M-20-20H60M-62 2H0" colour={paint.glass} width={9} />
        <Stroke d="M-126 0a126 34 0 0 0 252 0" colour={colours.trim} width={13} />
      </At>
      <Circle cx={-96} cy={-98} r={17} fill={paint.cream} />
      <Sparkles x={92} y={104} />
    </>
  );
}
