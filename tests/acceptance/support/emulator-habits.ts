// Two habits of the Firestore emulator, which the real service does not share.
import { doc, getDocFromServer } from 'firebase/firestore';

// No rule allows this read, so the emulator answers it and keeps nothing.
const roundTrip = (db) => getDocFromServer(doc(db, 'nowhere/nothing')).catch(() => undefined);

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

/**
 * The emulator goes on serving the listeners of a closed connection, and each one slows every
 * later write. This waits until it has heard that they stopped.
 */
export const finishStoppingListeners = ({ db }) => roundTrip(db);
