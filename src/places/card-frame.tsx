import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { defineLook } from '@/theme/look';
import { corners, sizes, space } from '@/theme/measures';

type Props = {
  picture: ReactNode;
  /** The picture takes all the height that the words leave, and at least this much. */
  pictureHeight?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A picture from edge to edge, with words beneath it. */
export function CardFrame({
  picture,
  pictureHeight = sizes.verdict,
  style,
  children,
}: Props): ReactNode {
  const styles = useLook();
  return (
    <View style={[styles.card, style]}>
      <View style={[styles.picture, { minHeight: pictureHeight }]}>{picture}</View>
      <View style={styles.words}>{children}</View>
    </View>
  );
}

const useLook = defineLook((colors) => ({
  card: { borderRadius: corners.lead, backgroundColor: colors.card, boxShadow: colors.lift },
  picture: {
    flexGrow: 1,
    overflow: 'hidden',
    borderTopLeftRadius: corners.lead,
    borderTopRightRadius: corners.lead,
    backgroundColor: colors.quiet,
  },
  words: { padding: space.lg },
}));
