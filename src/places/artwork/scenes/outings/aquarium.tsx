import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Dots, Ground, Stroke, type Placement, type SceneProps } from '../../canvas';
import { paint } from '../../colours';
import { pick } from '../../pick';

function Fish({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Path d="M-60 0C-40-44 20-40 42-8L70-28Q62 0 70 28L42 8C20 40-40 44-60 0z" fill={colour} />
      <Stroke d="M-20-26q10 26 0 52M14-21q6 21 0 42" colour={paint.white} width={8} />
      <Circle cx={-40} cy={-6} r={4} fill={paint.charcoal} />
    </At>
  );
}

export function Aquarium({ seed }: SceneProps): ReactElement {
  return (
    <At flip={pick(seed, 'flip', [false, true])}>
      <Ground colour="#1F7396" />
      <Path
        d="M-120-200h60L-130 200h-110zM10-200h40L60 200H-40zM130-200h50L290 200H170z"
        fill={paint.sheen}
      />
      <Stroke
        d="M-120 170q-22-30 0-60t0-60M-92 170q18-24 0-48M220 170q-22-40 0-80t0-80M-230 170q22-40 0-80t0-60"
        colour={paint.leaf}
        width={12}
      />
      <Stroke
        d="M104 170V104M104 146q-28-2-28-28M104 134q26-2 26-30"
        colour={paint.pink}
        width={11}
      />
      <Path d="M-300 160Q-150 136 0 162T300 150V200H-300z" fill={paint.dough} />
      <Fish y={-4} scale={1.45} colour={paint.orange} />
      <Fish x={84} y={-108} scale={0.55} colour={paint.yolk} />
      <Fish x={-20} y={96} scale={0.5} flip colour={paint.pink} />
      <Dots at="-104,-44 -118,-78 -98,-112 -110,-156" colour={paint.glass} size={15} />
    </At>
  );
}
