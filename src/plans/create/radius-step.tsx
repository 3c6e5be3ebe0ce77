import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import { Panel } from '@/components/panel';
import { Question } from '@/components/question';
import { useFormats } from '@/device/use-formats';
import { useColors, useRoom } from '@/theme/look';
import { sizes } from '@/theme/measures';
import { limits } from '@domain/limits';

import { radiusWords } from '../plan-words';
import type { StepProps } from './draft';
import { RangeRings } from './range-rings';

const { min, max, standard } = limits.radiusKm;

// The short distances that most plans want share a sliver of the slider, so they get a tap each.
const shortcuts = [
  { label: 'On foot', radiusKm: 1 },
  { label: 'Nearby', radiusKm: standard },
  { label: 'Across town', radiusKm: 10 },
];

export function RadiusStep({ control }: StepProps): ReactNode {
  const { field } = useController({ control, name: 'radiusKm' });
  const colors = useColors();
  const { short } = useRoom();
  const words = radiusWords(field.value, useFormats());

  return (
    <>
      <Question
        text="How far will you go?"
        hint={`The deck holds up to ${limits.deckSize} places, nearest first.`}
      />
      <Panel>
        {!short && <RangeRings radiusKm={field.value} />}
        <AppText variant="display" color="brand" centered>
          {words}
        </AppText>
        <Slider
          accessibilityLabel="Radius"
          accessibilityValue={{ text: words }}
          minimumValue={min}
          maximumValue={max}
          step={min}
          value={field.value}
          onValueChange={field.onChange}
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.brand}
          style={styles.slider}
        />
        <Row aria-hidden style={styles.ends}>
          {[min, max].map((end) => (
            <AppText key={end} variant="detail" color="secondary">
              {end} km
            </AppText>
          ))}
        </Row>
      </Panel>
      <Row wrap role="radiogroup">
        {shortcuts.map(({ label, radiusKm }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            chosen={radiusKm === field.value}
            onPress={() => field.onChange(radiusKm)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.tap },
  ends: { justifyContent: 'space-between' },
});
