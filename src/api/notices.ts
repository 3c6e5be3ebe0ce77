import { collection, deleteDoc, doc } from 'firebase/firestore';

import { noticeSchema, type Notice } from '@domain/notices';

import type { Reader } from './account';
import { listFeed, type Feed } from './feeds';

export function noticesFeed({ backend, userId }: Reader): Feed<Notice[]> {
  return listFeed('notices', collection(backend.db, 'users', userId, 'notices'), noticeSchema);
}

export function deleteNotice({ backend, userId }: Reader, noticeId: string): Promise<void> {
  return deleteDoc(doc(backend.db, 'users', userId, 'notices', noticeId));
}
