import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';

import type { Account } from './account';
import type { Backend } from './backend';

export type Identity = Pick<Account, 'userId' | 'google'>;

export function watchIdentity(
  backend: Backend,
  onChange: (identity: Identity | null) => void,
): () => void {
  return onAuthStateChanged(backend.auth, (user) => {
    onChange(
      user && {
        userId: user.uid,
        google: { name: user.displayName, email: user.email, picture: user.photoURL },
      },
    );
  });
}

/** Who was signed in when the app last ran. */
export async function restoredUserId(backend: Backend): Promise<string | undefined> {
  await backend.auth.authStateReady();
  return backend.auth.currentUser?.uid;
}

export async function signInWithGoogle(backend: Backend, idToken: string): Promise<void> {
  await signInWithCredential(backend.auth, GoogleAuthProvider.credential(idToken));
}

export function endSession(backend: Backend): Promise<void> {
  return signOut(backend.auth);
}
