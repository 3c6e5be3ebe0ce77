import { LOOPBACK } from '../../dev/emulators/project';
import { RECORDS_PROJECT_ID } from '../../dev/functions/records-project';
import { emulators } from '../../firebase.dev.json';
import { eventually } from './eventually';

const RECORDS = `http://${LOOPBACK}:${emulators.firestore.port}/v1/projects/${RECORDS_PROJECT_ID}/databases/(default)/documents`;

/** The payloads of one kind that the recording sender was given for a person, oldest first. */
export async function sentTo(person, kind) {
  const url = `${RECORDS}/recipients/${person.userId}/sends?orderBy=sentAt&pageSize=300`;
  // The emulator lets this token past the rules.
  const response = await fetch(url, { headers: { Authorization: 'Bearer owner' } });
  const { documents = [] } = await response.json();
  return documents
    .map(({ fields }) => JSON.parse(fields.payload.stringValue))
    .filter((payload) => payload.kind === kind);
}

/** Waits for a trigger's first send of that kind. */
export function firstSentTo(person, kind) {
  return eventually(async () => {
    const [payload] = await sentTo(person, kind);
    expect(payload).toBeDefined();
    return payload;
  });
}
