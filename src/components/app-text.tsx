import { createContext, use, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/look';
import { largestScale, textStyles, type TextVariant } from '@/theme/typography';

/** Lowers the largest text size for everything inside it. */
export const TextScaleCap = createContext(Infinity);

type Props = TextProps & { variant?: TextVariant; color?: ColorName; centered?: boolean };

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...text
}: Props): ReactNode {
  const colors = useColors();
  const cap = use(TextScaleCap);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(largestScale(variant), cap)}
      style={[
        textStyles[variant],
        { color: colors[color], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...text}
    />
  );
}
