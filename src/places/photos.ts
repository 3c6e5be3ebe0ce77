import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useBackend } from '@/api/account';
import type { Backend } from '@/api/backend';
import type { Place } from '@domain/place';

export type Photo = { uri: string; blurhash: string | undefined };

function photosOf(place: Place, backend: Backend): Photo[] {
  return place.photoUrls.map((path, index) => ({
    uri: `${backend.photosUrl}/${path}`,
    blurhash: place.photoBlurhashes[index],
  }));
}

export function usePhotos(place: Place): Photo[] {
  return photosOf(place, useBackend());
}

/** Fetches these places' photos into the cache, so that their cards arrive whole. */
export function usePhotosAhead(places: Place[]): void {
  const backend = useBackend();
  useEffect(() => {
    const uris = places.flatMap((place) => photosOf(place, backend)).map((photo) => photo.uri);
    if (uris.length > 0) void Image.prefetch(uris);
  }, [places, backend]);
}
