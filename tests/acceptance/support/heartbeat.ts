import { doc, getDocFromServer } from 'firebase/firestore';

/**
 * When a rule cuts one listener off, the emulator now and then leaves out the "all up to date"
 * message that the others wait for. Any read makes it send one.
 */
export function startHeartbeat({ auth, db }) {
  const timer = setInterval(() => {
    if (auth.currentUser) getDocFromServer(doc(db, 'places/heartbeat')).catch(() => undefined);
  }, 3000);
  return () => clearInterval(timer);
}
