import { LOOPBACK } from '../../dev/emulators/project';
import { emulators } from '../../firebase.dev.json';

/** Uses the Firestore emulator's REST API, with the token that it lets past the rules. */
export async function askEmulator(projectId, path, body?) {
  const root = `http://${LOOPBACK}:${emulators.firestore.port}/v1/projects/${projectId}`;
  const response = await fetch(`${root}/databases/(default)/documents${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}
