import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/theme/look';
import { iconSizes } from '@/theme/measures';

import type { IconSize } from './icon';

// Feather has outlines only, and these two marks mean something when filled.
const outlines = {
  heart: 'M12 21 3.4 12.3a5.3 5.3 0 0 1 7.5-7.5L12 5.9l1.1-1.1a5.3 5.3 0 0 1 7.5 7.5z',
  star: 'm12 2.5 2.9 6.1 6.6.9-4.8 4.6 1.2 6.6-5.9-3.2-5.9 3.2 1.2-6.6-4.8-4.6 6.6-.9z',
};

export function SolidIcon({
  name,
  size,
}: {
  name: keyof typeof outlines;
  size: IconSize;
}): ReactNode {
  const color = useColors()[name];
  return (
    <Svg width={iconSizes[size]} height={iconSizes[size]} viewBox="0 0 24 24">
      <Path d={outlines[name]} fill={color} stroke={color} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
}
