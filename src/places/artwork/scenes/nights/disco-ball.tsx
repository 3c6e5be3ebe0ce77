import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Ground, Stroke, type Placement, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Sparkles } from '../../props/flourishes';

function Dancer({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Path d="M-22 80V-6q22-12 44 0V80zM-16-34a16 16 0 1 1 32 0a16 16 0 1 1-32 0z" fill={colour} />
      <Stroke d="M-17-2L-36-28-32-62M17-2L38-22 52-52" colour={colour} width={12} />
    </At>
  );
}

export function DiscoBall({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <>
      <Ground colour={colours.ground} />
      <Path
        d="M0-30L-300-130v80zM0-30L300-130v80zM0-30L-300 70v110zM0-30L300 70v110zM0-30L-70 200H70zM0-30L-170-200h90zM0-30L170-200H80z"
        fill={colours.glow}
      />
      <Stroke d="M0-200V-100" colour={paint.steel} width={3} />
      <Circle cy={-30} r={78} fill="#D9DCEE" />
      <Path d="M-28-56H0v26h-30zM30-30h28l-3 26H28zM-55-4h27l6 26h-21z" fill={colours.accent} />
      <Path d="M0-30h30L28-4H0zM22-82h21l12 26H28zM-74-56h19l-3 26h-20z" fill={colours.trim} />
      <Path d="M-22-82H0v26h-28zM-58-30h28l2 26h-27zM0-4h28l-6 26H0z" fill={paint.white} />
      <Stroke
        d="M0-108V48M0-108a30 78 0 0 0 0 156a30 78 0 0 0 0-156a58 78 0 0 0 0 156a58 78 0 0 0 0-156M-58-82H58M-73-56H73M-78-30H78M-73-4H73M-58 22H58"
        colour={paint.shade}
        width={2}
      />
      <Sparkles x={98} y={-92} />
      <Sparkles x={-116} y={14} scale={0.8} />
      {[-220, -104, 0, 104, 220].map((x, index) => (
        <Dancer
          key={x}
          x={x}
          y={index % 2 ? 136 : 150}
          flip={index > 2}
          colour={index % 2 ? colours.accent : colours.trim}
        />
      ))}
    </>
  );
}
