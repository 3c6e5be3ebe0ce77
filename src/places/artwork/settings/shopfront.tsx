import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { At, Bars, Box, Ground, Stroke } from '../canvas';
import { paint, type Colourway } from '../colours';
import { pick } from '../pick';
import { Awning } from '../props/awning';
import { LampPost } from '../props/furniture';
import { PottedPlant } from '../props/plants';
import { daylight } from './sky';

const FLAT_ROOF = 'M-134 130V-150h-8v-16h284v16h-8V130z';
const GABLE = 'M-134 130V-136h30v-18h40a76 76 0 0 1 128 0h40v18h30V130z';
const PITCHED_ROOF = 'M-134 130V-132h-12L0-194l146 62h-12V130z';

type Props = { seed: string; colours: Colourway; sign: ReactNode; children: ReactNode };

/** A house on a street. `sign` is centred on its board, and `children` stand on its window sill. */
export function Shopfront({ seed, colours, sign, children }: Props): ReactElement {
  return (
    <At flip={pick(seed, 'flip', [false, true])}>
      <Ground colour={daylight(seed).haze} />
      <Path d="M-300 130V-110h160V130zM140 130V-84H300V130z" fill={paint.shade} />
      <Bars
        d="M-282-56h130M-282 40h130M160-32h130M160 56h130"
        colour={paint.glass}
        width={46}
        bar={28}
        gap={20}
      />
      <Path d={pick(seed, 'roof', [FLAT_ROOF, GABLE, PITCHED_ROOF])} fill={colours.ground} />
      <Stroke
        d="M-118-112h20M-108-98h20M94-118h22M86-82h18M-120-76h14"
        colour={colours.glow}
        width={7}
      />
      <Box x={-70} y={-128} width={140} height={54} rx={27} fill={colours.deep} />
      <At y={-101}>{sign}</At>
      <Box x={-120} y={-40} width={240} height={170} fill={colours.deep} />
      <Path d="M-110-30H36V92H-110z" fill={paint.butter} />
      <At x={-37} y={92}>
        {children}
      </At>
      <Box x={48} y={-30} width={62} height={160} fill={colours.accent} />
      <Path d="M58 12h42v56H58zM96 80h6v14h-6z" fill={paint.butter} />
      <Box x={-116} y={90} width={158} height={7} rx={3} fill={paint.white} />
      <Awning y={-60} colour={colours.accent} />
      <Ground colour={paint.paving} top={130} />
      <Ground colour={paint.slate} top={172} />
      <PottedPlant x={-134} y={146} scale={0.75} colour={colours.trim} />
      <PottedPlant x={134} y={146} scale={0.75} colour={colours.trim} />
      <LampPost x={240} y={150} scale={1.3} />
    </At>
  );
}
