import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

/** One connection to the Firebase project. */
export type Backend = {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  /** The address of the `placePhoto` function. */
  photosUrl: string;
};
