import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';

import { useBackend } from '@/api/account';
import type { Backend } from '@/api/backend';
import type { Place } from '@domain/place';

const CARDS_AHEAD = 4;

type Photo = { uri: string; blurhash: string | undefined };

function photosOf(place: Place, backend: Backend): Photo[] {
  return place.photoUrls.map((path, index) => ({
    uri: `${backend.photosUrl}/${path}`,
    blurhash: place.photoBlurhashes[index],
  }));
}

export function usePhotos(place: Place): Photo[] {
  return photosOf(place, useBackend());
}

/** Fetches the photos of the first few of these places, so that their cards arrive whole. */
export function usePhotosAhead(coming: Place[]): void {
  const backend = useBackend();
  const requested = useRef(new Set<string>());

  useEffect(() => {
    for (const { uri } of coming
      .slice(0, CARDS_AHEAD)
      .flatMap((place) => photosOf(place, backend))) {
      if (!requested.current.has(uri)) void Image.prefetch(uri);
      requested.current.add(uri);
    }
  }, [coming, backend]);
}
