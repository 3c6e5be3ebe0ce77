import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { Problem } from '@/components/input';
import { Row } from '@/components/layout';
import { Question } from '@/components/question';
import { CategoryArtwork } from '@/places/artwork-fan';
import { corners, faceSizes } from '@/theme/measures';
import { categoryNames, categorySchema, type Category } from '@domain/categories';

import type { StepProps } from './draft';

export function TypesStep({ control }: StepProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'activityTypes' });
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
          <Chip
            key={category}
            role="checkbox"
            label={categoryNames[category].many}
            chosen={chosen.includes(category)}
            onPress={() => toggle(category)}
            picture={
              <View style={styles.picture}>
                <CategoryArtwork category={category} />
              </View>
            }
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: faceSizes.sm,
    height: faceSizes.sm,
    borderRadius: corners.round,
    overflow: 'hidden',
  },
});
