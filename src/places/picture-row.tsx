import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/layout';
import { corners, sizes } from '@/theme/measures';

type Props = { picture: ReactNode; title: string; lines: string[]; trailing?: ReactNode };

/** A place or a plan in a list: a small picture, its name and a line or two. */
export function PictureRow({ picture, title, lines, trailing }: Props): ReactNode {
  return (
    <Row gap="md">
      <View aria-hidden style={styles.thumbnail}>
        {picture}
      </View>
      <Column fill>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {lines.map((line, index) => (
          <AppText key={index} variant="detail" color="secondary" numberOfLines={2}>
            {line}
          </AppText>
        ))}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: corners.button,
    overflow: 'hidden',
  },
});
