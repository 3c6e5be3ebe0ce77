import { createElement, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArtworkSubject } from '@domain/place';

import { Canvas } from './canvas';
import { chooseScene } from './choose-scene';

/** A drawing that stands for a place. It fills its parent, and screen readers pass over it. */
export function PlaceArtwork({ subject }: { subject: ArtworkSubject }): ReactElement {
  return (
    <View aria-hidden style={styles.fill}>
      <Canvas>{createElement(chooseScene(subject), { seed: subject.id })}</Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
