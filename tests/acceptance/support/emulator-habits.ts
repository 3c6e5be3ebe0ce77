// Two habits of the Firestore emulator, which the real service does not share.
import { doc, getDocFromServer } from 'firebase/firestore';

const read = (db, path) => getDocFromServer(doc(db, path)).catch(() => undefined);

/**
 * When a rule cuts one listener off, the emulator now and then leaves out the "all up to date"
 * message that the others wait for. Any read makes it send one.
 */
export function startHeartbeat({ auth, db }) {
  const timer = setInterval(() => {
    if (auth.currentUser) read(db, 'places/heartbeat');
  }, 3000);
  return () => clearInterval(timer);
}

/**
 * The emulator goes on serving the listeners of a closed connection, and each one slows every
 * later write. A refused read waits until it has heard them stop, and adds none of its own.
 */
export const finishStoppingListeners = ({ db }) => read(db, 'nowhere/nothing');
