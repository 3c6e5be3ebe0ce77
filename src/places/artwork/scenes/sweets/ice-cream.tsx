import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Ground, Stroke, type Placement, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { pick } from '../../pick';
import { Tomatoes } from '../../props/garnishes';

function Scoop({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Path
        d="M-47 4A48 48 0 1 1 47 4a14 14 0 0 1-20 18a17 17 0 0 1-27 2a17 17 0 0 1-27-2A14 14 0 0 1-47 4z"
        fill={colour}
      />
      <Stroke d="M-32-16q4-18 22-24" colour={paint.glass} width={6} />
    </At>
  );
}

function Cone({
  lower,
  upper,
  ...placement
}: Placement & { lower: string; upper: string }): ReactElement {
  return (
    <At {...placement}>
      <Path d="M-43 10H43L5 134q-5 10-10 0z" fill={paint.dough} />
      <Stroke
        d="M-34 38L20 82M-22 76l33 28M0 34L27 58M34 38L-20 82M22 76l-33 28M0 34L-27 58"
        colour={paint.crust}
        width={3}
      />
      <Scoop colour={lower} />
      <Scoop y={-58} scale={0.9} colour={upper} />
      <Tomatoes at="4,-114" />
    </At>
  );
}

export function IceCream({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <>
      <Ground colour={colours.ground} />
      <Circle r={140} fill={colours.glow} />
      <Stroke
        d="M-130-140l12 8M120 120l10-10M-220 40l12-6M20-170l12-4M230-60l8 10M-90 164l12 4"
        colour={paint.white}
        width={7}
      />
      <Stroke
        d="M116-156l-8 12M-136 100l6 12M204 56l12 4M-236-66l10 8M-50-172l6 10M70 170l10-8"
        colour={colours.trim}
        width={7}
      />
      <Cone x={-52} y={8} turn={-13} lower={paint.wood} upper={paint.white} />
      <Cone
        x={52}
        y={14}
        turn={13}
        lower={pick(seed, 'flavour', [paint.lime, paint.butter])}
        upper={paint.pink}
      />
    </>
  );
}
