import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { defineLook } from '@/theme/look';
import { corners, space } from '@/theme/measures';

import { AppText } from './app-text';
import { Column, Row } from './layout';
import { Tappable, type TappableProps } from './tappable';

/** A card on the page. */
export function Panel({ children }: { children: ReactNode }): ReactNode {
  const styles = useLook();
  return <View style={[styles.panel, styles.padded]}>{children}</View>;
}

export function TappablePanel({ style, ...tappable }: TappableProps): ReactNode {
  const styles = useLook();
  return <Tappable style={[styles.panel, styles.padded, style]} {...tappable} />;
}

/** A card of rows, with a line between each two. */
export function RowsPanel({ children }: { children: ReactNode }): ReactNode {
  const styles = useLook();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.panel}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

type SectionProps = { title: string; action?: ReactNode; children?: ReactNode };

export function Section({ title, action, children }: SectionProps): ReactNode {
  const styles = useLook();
  return (
    <Column gap={action ? 'xs' : 'md'}>
      <Row wrap style={styles.heading}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const useLook = defineLook((colors) => ({
  panel: {
    paddingHorizontal: space.lg,
    borderRadius: corners.card,
    backgroundColor: colors.card,
    boxShadow: colors.lift,
  },
  padded: { paddingVertical: space.lg, gap: space.md },
  divider: { height: 1, backgroundColor: colors.quiet },
  heading: { justifyContent: 'space-between' },
}));
