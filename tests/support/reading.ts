// Reads as one person, through the rules, so it works under the phone's presets too.
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

async function readDoc(person, path) {
  return (await getDocFromServer(doc(person.backend.db, path))).data();
}

export async function readList(person, path, ...constraints) {
  const found = await getDocsFromServer(query(collection(person.backend.db, path), ...constraints));
  return found.docs.map((each) => each.data());
}

export const profileOf = (person) => readDoc(person, `users/${person.userId}`);

export const noticesOf = (person) => readList(person, `users/${person.userId}/notices`);

export const revealsOf = (person) => readList(person, `users/${person.userId}/reveals`);

export const friendshipsOf = (person) =>
  readList(person, 'friendships', where('userIds', 'array-contains', person.userId));

export const invitesOf = (person) =>
  readList(person, 'planInvites', where('toUserId', '==', person.userId));

export const readDeck = (person, plan) => readDoc(person, `planPlaces/${plan.id}`);

export const readMember = (person, plan, member) =>
  readDoc(person, `plans/${plan.id}/members/${member.userId}`);

export const readSwipes = async (person, plan) =>
  (await readDoc(person, `swipes/${plan.id}_${person.userId}`)).entries;

export const plansOf = (person) =>
  readList(person, 'plans', where('memberIds', 'array-contains', person.userId));
