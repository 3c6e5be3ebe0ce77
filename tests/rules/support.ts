import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';

/**
 * Loads the real rules into a project of the calling file's own, and resets it to `documents`
 * (by path) before each test. Gives a function that opens the database as a user, or signed out.
 */
export function withRules(name, documents) {
  let environment;

  beforeAll(async () => {
    // The SDK would warn of every refusal.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${name}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      const batch = db.batch();
      for (const [path, data] of Object.entries(documents)) batch.set(db.doc(path), data);
      await batch.commit();
    });
  });

  afterAll(() => environment.cleanup());

  return (userId, claims) =>
    userId === null
      ? environment.unauthenticatedContext().firestore()
      : environment.authenticatedContext(userId, claims).firestore();
}
