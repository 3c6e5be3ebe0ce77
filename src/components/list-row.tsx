import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useRoom } from '@/theme/look';
import { sizes, space } from '@/theme/measures';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Tappable, type TappableProps } from './tappable';

type Props = Partial<Pick<TappableProps, 'onPress' | 'disabled' | 'role' | 'aria-checked'>> & {
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** Stands where the icon would. */
  leading?: ReactNode;
  trailing?: ReactNode;
  color?: ColorName;
};

/** One row of a `RowsPanel` or a sheet. It is a button when it has `onPress`. */
export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  color,
  onPress,
  ...tappable
}: Props): ReactNode {
  const { cramped } = useRoom();
  const row = [styles.row, cramped && styles.wrapping];
  const content = (
    <>
      {icon ? <Icon name={icon} color={color ?? 'brand'} /> : leading}
      <Column fill style={cramped && styles.roomyWords}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" color="secondary">
            {detail}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </>
  );

  if (!onPress) return <View style={row}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={row} {...tappable}>
      {content}
    </Tappable>
  );
}

/** The trailing mark of a row that opens another screen. */
export function Chevron(): ReactNode {
  return <Icon name="chevron-right" color="secondary" />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  // With very large text, a wide trailing control drops below the words rather than squeeze them.
  wrapping: { flexWrap: 'wrap' },
  roomyWords: { minWidth: '55%' },
});
