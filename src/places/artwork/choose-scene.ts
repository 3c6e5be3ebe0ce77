import type { ArtworkSubject } from '@domain/place';

import type { Scene } from './canvas';
import { Cloche } from './scenes/dining/cloche';
import { Cocktails } from './scenes/drink/cocktails';

export function chooseScene({ category }: ArtworkSubject): Scene {
  return category === 'restaurant' ? Cloche : Cocktails;
}
