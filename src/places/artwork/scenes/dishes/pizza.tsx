import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Basil } from '../../props/garnishes';
import { Tabletop } from '../../settings/tabletop';

export function Pizza({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Tabletop seed={seed} colours={colours}>
      <Circle cx={5} cy={8} r={126} fill={paint.shade} />
      <Circle r={125} fill={paint.wood} />
      <At turn={pick(seed, 'turn', [0, 70, 160, 250])}>
        <Path d="M0 0L56-97A112 112 0 1 0 112 0z" fill={paint.crust} />
        <Path d="M0 0L49-85A98 98 0 1 0 98 0z" fill={paint.tomato} />
        <Path d="M0 0L45-78A90 90 0 1 0 90 0z" fill={paint.butter} />
        <Stroke d="M-96 0H0L-48-83M-48 83L0 0L48 83" colour={paint.crust} width={2} />
        <Dots at="0,-62 -56,-30 -58,32 -6,64 58,30" colour={paint.tomato} size={29} />
        <Dots at="-26,-14 -2,30 26,14 -22,-70 -74,10" colour={paint.white} size={16} />
        <Dots
          at="22,-62 -2,-28 -34,16 20,66 74,12 -50,-58 -28,72"
          colour={paint.charcoal}
          size={8}
        />
        <Basil x={-28} y={34} scale={0.6} />
        <Basil x={-24} y={-40} scale={0.55} turn={120} />
        <At x={17} y={-10}>
          <Path d="M0 0L56-97A112 112 0 0 1 112 0z" fill={paint.crust} />
          <Path d="M0 0L49-85A98 98 0 0 1 98 0z" fill={paint.tomato} />
          <Path d="M0 0L45-78A90 90 0 0 1 90 0z" fill={paint.butter} />
          <Dots at="48,-48 64,-18" colour={paint.tomato} size={26} />
          <Dots at="28,-16" colour={paint.leaf} size={11} />
        </At>
      </At>
    </Tabletop>
  );
}
