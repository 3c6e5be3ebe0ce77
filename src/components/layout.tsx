import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { space } from '@/theme/measures';

type Props = ViewProps & {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  centered?: boolean;
};

export function Column({ gap, fill, centered, style, ...view }: Props): ReactNode {
  return (
    <View
      style={[
        gap && { gap: space[gap] },
        fill && { flex: 1 },
        centered && { alignItems: 'center' },
        style,
      ]}
      {...view}
    />
  );
}

export function Row({
  gap = 'sm',
  centered,
  wrap,
  style,
  ...column
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        centered && { justifyContent: 'center' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...column}
    />
  );
}
