import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Bars, Ground, Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { pick } from '../../pick';

const GLASS = 'M-72-58H72L0 26V86M-38 88h76M-72-58L0 26';
const FRAME = 'M-122-84q0-40 40-40H82q40 0 40 40V84q0 40-40 40H-82q-40 0-40-40z';
const GARNISH = 'M-40-32H40M4-14L48-92M62-82a11 11 0 1 0 .1 0';

function Tube({ d, colour }: { d: string; colour: string }): ReactElement {
  return (
    <>
      <Path
        d={d}
        fill="none"
        stroke={colour}
        strokeWidth={24}
        strokeOpacity={0.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Stroke d={d} colour={colour} width={9} />
      <Stroke d={d} colour={paint.white} width={2.5} />
    </>
  );
}

export function NeonSign({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <>
      <Ground colour={colours.ground} />
      <Bars d="M0-200V200" colour={colours.deep} width={600} bar={3} gap={27} />
      <Bars d="M-290 0H300" colour={colours.deep} width={400} bar={3} gap={69} />
      <At turn={pick(seed, 'turn', [-6, 0, 5])}>
        <Path d={FRAME} fill={colours.deep} />
        <Tube d={FRAME} colour={colours.trim} />
        <Tube d={GARNISH} colour={paint.lime} />
        <Tube d={GLASS} colour={colours.accent} />
      </At>
    </>
  );
}
