import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Feeling } from '@/device/haptics';
import type { ColorName } from '@/theme/colors';
import { defineLook, useColors } from '@/theme/look';
import { corners, sizes, space } from '@/theme/measures';
import { CONTROL_SCALE } from '@/theme/typography';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';

const labelColors = {
  filled: 'onBrand',
  outlined: 'brand',
  quiet: 'text',
  plain: 'brand',
  harmful: 'harm',
  // These three stand on the match's green ground.
  bright: 'celebration',
  shaded: 'onCelebration',
  bare: 'onCelebration',
} as const satisfies Record<string, ColorName>;

export type ButtonKind = keyof typeof labelColors;

const feelings: Partial<Record<ButtonKind, Feeling>> = {
  filled: 'action',
  bright: 'action',
  harmful: 'danger',
};

type Props = {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  /** A capsule as wide as its label. */
  small?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For a screen reader, where the label alone does not say what is acted on. */
  spokenLabel?: string;
};

export function Button(props: Props): ReactNode {
  const {
    label,
    onPress,
    kind = 'filled',
    icon,
    small,
    grow,
    busy = false,
    disabled = false,
  } = props;
  const styles = useLook();
  const colors = useColors();
  const color = labelColors[kind];

  return (
    <Tappable
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      feeling={feelings[kind]}
      onPress={onPress}
      style={[styles.button, styles[kind], small && styles.small, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={small ? 'label' : 'strong'}
        color={color}
        centered
        maxFontSizeMultiplier={CONTROL_SCALE}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const useLook = defineLook((colors) => ({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.button,
  },
  small: { minHeight: sizes.tap, paddingHorizontal: space.lg, borderRadius: corners.round },
  grow: { flexGrow: 1 },
  filled: { backgroundColor: colors.brand },
  outlined: { backgroundColor: colors.card, borderWidth: sizes.border, borderColor: colors.brand },
  quiet: { backgroundColor: colors.quiet },
  plain: { minHeight: sizes.tap },
  harmful: { backgroundColor: colors.harmWash },
  bright: { backgroundColor: colors.onCelebration },
  shaded: { backgroundColor: colors.celebrationFill },
  bare: { minHeight: sizes.tap },
}));
