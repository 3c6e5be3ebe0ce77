import { RECORDS_PROJECT_ID } from '../../dev/functions/records-project';
import { askEmulator } from './emulator-api';
import { eventually } from './eventually';

/** The payloads of one kind that the recording sender was given for a person, oldest first. */
export async function sentTo(person, kind) {
  const path = `/recipients/${person.userId}/sends?orderBy=sentAt&pageSize=300`;
  const { documents = [] } = await askEmulator(RECORDS_PROJECT_ID, path);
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
