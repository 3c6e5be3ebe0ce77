import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Box, Dots, Ground, Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';

export function Turntable({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <>
      <Ground colour={colours.ground} />
      <Stroke
        d="M-270-40v80M-234-90V90M-198-56V56M-162-120V120M-126-150V150M-90-130V130M-54-176V176M-18-144V144M18-164V164M54-128V128M90-180V180M126-140V140M162-100V100M198-70V70M234-96V96M270-30v60"
        colour={colours.glow}
        width={22}
      />
      <Box x={-132} y={-104} width={264} height={208} rx={20} fill={colours.accent} />
      <Circle cx={-26} r={92} fill={paint.charcoal} />
      <Stroke
        d="M-102 0a76 76 0 1 1 0 .1M-88 0a62 62 0 1 1 0 .1M-74 0a48 48 0 1 1 0 .1"
        colour={paint.sheen}
        width={2}
      />
      <Path d="M-26 0L4-87A92 92 0 0 1 44-60zM-26 0L-56 87A92 92 0 0 1-96 60z" fill={paint.sheen} />
      <Circle cx={-26} r={30} fill={colours.trim} />
      <Dots at="98,-70" colour={colours.deep} size={34} />
      <Stroke d="M98-70V6L50 42M-26 0h.1" colour={paint.white} width={7} />
      <Stroke d="M52 41L38 51" colour={paint.white} width={15} />
      <Dots at="82,80 108,80" colour={paint.white} size={17} />
    </>
  );
}
