import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { Problem } from '@/components/input';
import { Row } from '@/components/layout';
import { Question } from '@/components/question';
import { PlaceArtwork } from '@/places/artwork/place-artwork';
import { typical } from '@/places/artwork-fan';
import { useRoom } from '@/theme/look';
import { corners, faceSizes } from '@/theme/measures';
import { categoryNames, categorySchema, type Category } from '@domain/categories';

import type { StepProps } from './draft';

export function TypesStep({ control }: StepProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'activityTypes' });
  const { narrow } = useRoom();
  const chosen = field.value;

  function toggle(category: Category): void {
    field.onChange(
      chosen.includes(category)
        ? chosen.filter((other) => other !== category)
        : [...chosen, category],
    );
  }

  return (
    <>
      <Question
        text="What are you up for?"
        hint="Choose as many as you like. Each gets its share of the deck."
      />
      {fieldState.error?.message ? <Problem message={fieldState.error.message} /> : null}
      <Row wrap>
        {categorySchema.options.map((category) => (
          <View key={category} style={narrow ? styles.ownWidth : styles.halfRow}>
            <Chip
              role="checkbox"
              label={categoryNames[category].many}
              chosen={chosen.includes(category)}
              onPress={() => toggle(category)}
              picture={
                <View style={styles.picture}>
                  <PlaceArtwork subject={typical(category)} />
                </View>
              }
            />
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  halfRow: { flexBasis: '40%', flexGrow: 1, alignSelf: 'stretch' },
  ownWidth: { flexGrow: 1, maxWidth: '100%' },
  picture: {
    width: faceSizes.sm,
    height: faceSizes.sm,
    borderRadius: corners.round,
    overflow: 'hidden',
  },
});
