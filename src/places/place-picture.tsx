import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Place } from '@domain/place';

import { PlaceArtwork } from './artwork/place-artwork';
import { usePhotos } from './photos';

const FADE_IN = 180;

/** Fills its parent with one of the place's photos, or with artwork if that is missing or fails. */
export function PlacePicture({ place, index = 0 }: { place: Place; index?: number }): ReactNode {
  const photo = usePhotos(place)[index];
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (!photo || photo.uri === failedUri) return <PlaceArtwork subject={place} />;
  return (
    <Image
      source={{ uri: photo.uri }}
      placeholder={{ blurhash: photo.blurhash }}
      recyclingKey={photo.uri}
      transition={FADE_IN}
      onError={() => setFailedUri(photo.uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
