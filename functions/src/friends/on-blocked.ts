import { onDocumentCreated } from 'firebase-functions/v2/firestore';

import { collections } from '../database';
import { withdrawInvites } from '../plans/invites';
import type { Trigger } from '../trigger';
import { endFriendship } from './relations';

function withdrawInvitesFrom(fromUserId: string, toUserId: string): Promise<void> {
  return withdrawInvites(
    collections.invites().where('fromUserId', '==', fromUserId).where('toUserId', '==', toUserId),
  );
}

export function onBlocked(): Trigger {
  return onDocumentCreated(
    { document: 'users/{ownerId}/blocked/{blockedId}', retry: true },
    async ({ params }) => {
      const { ownerId, blockedId } = params;
      await withdrawInvitesFrom(blockedId, ownerId);
      await withdrawInvitesFrom(ownerId, blockedId);
      await endFriendship(ownerId, blockedId);
    },
  );
}
