import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { At, Bars, Ground, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Candle, WineGlass } from '../../props/glassware';
import { StringLights } from '../../props/overhead';
import { Room } from '../../settings/room';

export function Candlelight({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Room seed={seed} colours={colours}>
      <StringLights />
      <Ground colour={paint.cream} top={82} />
      <Bars d="M-300 160H300" colour={colours.accent} width={14} bar={14} />
      <Candle x={-22} y={90} scale={1.3} />
      <Candle x={22} y={90} scale={1.05} />
      <WineGlass x={-94} y={84} scale={1.05} colour={paint.tomato} />
      <WineGlass x={94} y={84} scale={1.05} colour={paint.tomato} />
      {[-78, 78].map((x) => (
        <At key={x} x={x} y={116}>
          <Ellipse cy={5} rx={60} ry={17} fill={paint.shade} />
          <Ellipse rx={60} ry={17} fill={paint.white} />
          <Path d="M-28 6L0-34L28 6z" fill={colours.accent} />
          <Path d="M0-34L28 6H4z" fill={paint.shade} />
        </At>
      ))}
    </Room>
  );
}
