import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/look';
import { corners, faceSizes, space } from '@/theme/measures';
import type { Person } from '@domain/profile';

import { AppText } from './app-text';
import { Avatar } from './avatar';
import { listed } from './wording';

type Props = { people: Person[]; most: number; ring?: ColorName };

/** Overlapping faces, read aloud as one phrase. */
export function Faces({ people, most, ring = 'card' }: Props): ReactNode {
  const colors = useColors();
  const shown = people.length > most ? people.slice(0, most - 1) : people;
  const ringed = [styles.ring, { backgroundColor: colors[ring] }];

  return (
    <View
      accessible
      role="img"
      aria-label={listed(people.map((person) => person.displayName))}
      style={styles.row}
    >
      {shown.map((person) => (
        <View key={person.userId} style={ringed}>
          <Avatar person={person} size="sm" />
        </View>
      ))}
      {shown.length < people.length && (
        <View style={ringed}>
          <View style={[styles.rest, { backgroundColor: colors.quiet }]}>
            <AppText variant="pill" allowFontScaling={false}>
              +{people.length - shown.length}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: space.sm },
  ring: { marginLeft: -space.sm, padding: space.hair, borderRadius: corners.round },
  rest: {
    width: faceSizes.sm,
    height: faceSizes.sm,
    borderRadius: corners.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
