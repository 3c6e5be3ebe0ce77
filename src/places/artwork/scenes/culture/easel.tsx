import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Box, Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Counter } from '../../settings/room';
import { daylight } from '../../settings/sky';

export function Easel({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  const light = daylight(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Stroke d="M-76 112L-24-118 28 112M-24 40v60" colour={paint.wood} width={9} />
      <Box x={-112} y={-96} width={176} height={136} rx={4} fill={paint.white} />
      <Box x={-103} y={-87} width={158} height={118} fill={light.sky} />
      <Circle cx={18} cy={-54} r={17} fill={light.sun} />
      <Path d="M-103 31V-4l44-46 46 52 26-22 42 36v15z" fill={light.near} />
      <Box x={-122} y={38} width={196} height={11} rx={4} fill={paint.toast} />
      <At x={84} y={72} turn={-18}>
        <Path d="M-52 0C-52-50 52-52 54-4C54 16 30 8 24 20C20 44-52 46-52 0z" fill={paint.dough} />
        <Dots at="-30,-8" colour={paint.tomato} size={17} />
        <Dots at="-6,-22 -22,18" colour={paint.water} size={17} />
        <Dots at="22,-18" colour={paint.pine} size={17} />
        <Stroke d="M-2 34L52-52" colour={paint.cocoa} width={5} />
      </At>
    </Counter>
  );
}
