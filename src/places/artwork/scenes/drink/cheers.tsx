import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { Dots, Ground, Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Sparkles } from '../../props/flourishes';
import { WineGlass } from '../../props/glassware';
import { StringLights } from '../../props/overhead';

export function Cheers({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <>
      <Ground colour={colours.ground} />
      <Circle r={138} fill={colours.glow} />
      <StringLights />
      <WineGlass x={-92} y={122} turn={13} scale={1.65} colour={colours.accent} />
      <WineGlass x={92} y={122} turn={-13} scale={1.65} colour={colours.trim} />
      <Stroke d="M0-92v-22M-22-92l-12-16M22-92l12-16" colour={paint.butter} width={5} />
      <Dots at="-128,-70 140,40 -210,30 30,150 240,-50" colour={colours.accent} size={9} />
      <Dots at="126,-84 -140,56 -24,132 200,70 -246,-56" colour={colours.trim} size={7} />
      <Sparkles y={70} scale={0.9} />
    </>
  );
}
