import { getAuth } from 'firebase-admin/auth';

import { callable, type Callable } from '../callable';
import { unusedCode } from '../codes';
import type { Context } from '../context';
import { docs, read, transact } from '../database';
import { refusal } from '../refusal';

// Firebase Auth lets people put any address in their token's picture. `firestore.rules` repeats this.
const GOOGLE_PICTURE = /^https:\/\/[a-z0-9]+\.googleusercontent\.com\//;

export function createProfile({ now }: Context): Callable {
  return callable('createProfile', async ({ displayName, useGooglePicture }, caller) => {
    const { users } = await getAuth().getUsers([{ uid: caller.id }]);
    if (users.length === 0) throw refusal('signed-out');

    const showsPicture = useGooglePicture && GOOGLE_PICTURE.test(caller.googlePicture ?? '');
    await transact(async (tx) => {
      const [existing] = await read(tx, docs.profile(caller.id));
      if (existing) return;

      const inviteCode = await unusedCode(tx, 'friend');
      tx.create(docs.code(inviteCode), { targetId: caller.id });
      tx.create(docs.profile(caller.id), {
        id: caller.id,
        displayName,
        avatarUrl: showsPicture ? caller.googlePicture : null,
        inviteCode,
        pushEnabled: true,
        notify: { matches: true, social: true, reminders: true },
        createdAt: now(),
      });
    });
    return null;
  });
}
