import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { At, Box, Dots, Stroke, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { Counter } from '../../settings/room';

export function TeddyBear({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={106} rx={128} ry={8} fill={paint.shade} />
      <At x={-24}>
        <Stroke d="M-38 14l-30 32M38 14l30 32M-44-84h.1M44-84h.1" colour={paint.toast} width={36} />
        <Dots at="0,-44 0,48" colour={paint.crust} size={108} />
        <Dots at="-48,82 48,82" colour={paint.toast} size={50} />
        <Dots at="-48,82 48,82" colour={paint.dough} size={26} />
        <Dots at="0,-26 0,54" colour={paint.dough} size={46} />
        <Dots at="-22,-54 22,-54 0,-34" colour={paint.cocoa} size={12} />
        <Stroke d="M-10-20q10 8 20 0" colour={paint.cocoa} width={3} />
        <Path d="M-28-6L28 22V-6L-28 22z" fill={colours.accent} />
      </At>
      <Box x={68} y={52} width={54} height={54} rx={6} fill={colours.accent} />
      <Path d="M66 50L95 4l29 46z" fill={colours.trim} />
    </Counter>
  );
}
