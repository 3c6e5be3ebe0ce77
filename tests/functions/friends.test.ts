import { deleteDoc, doc } from 'firebase/firestore';

import { friendshipSchema } from '@domain/friends';

import { inTurn } from '../../dev/emulators/guests';
import { eventually } from '../support/eventually';
import { askToBeFriends, befriend, block } from '../support/friends';
import { newPerson } from '../support/people';
import { friendshipsOf } from '../support/reading';
import { refusalOf } from '../support/refusals';
import { sentTo } from '../support/sends';

let maya;
let theo;

beforeEach(async () => {
  maya = await newPerson('Maya');
  theo = await newPerson('Theo');
});

const answer = (addressee, { userId }, accept) =>
  addressee.call('answerFriendRequest', { userId, accept });
const unfriend = (person, { userId }) => person.call('removeFriend', { userId });

describe('asking', () => {
  test('a request tells its sender whom it went to', async () => {
    expect(await askToBeFriends(maya, theo)).toEqual({ displayName: 'Theo', status: 'pending' });
  });

  test("a request appears in the other person's list", async () => {
    await askToBeFriends(maya, theo);
    const friendships = friendshipSchema.array().parse(await friendshipsOf(theo));
    expect(friendships).toMatchObject([{ requester: { displayName: 'Maya' }, status: 'pending' }]);
  });

  test('a request notifies the other person', async () => {
    await askToBeFriends(maya, theo);
    expect(await sentTo(theo, 'friend-request')).toMatchObject([{ fromName: 'Maya' }]);
  });

  test('two people who ask each other at the same moment become friends', async () => {
    await Promise.all([askToBeFriends(maya, theo), askToBeFriends(theo, maya)]);
    expect(await friendshipsOf(maya)).toMatchObject([{ status: 'accepted' }]);
  });

  test('a person cannot add themselves', async () => {
    expect(await refusalOf(askToBeFriends(maya, maya))).toBe('own-code');
  });

  test('a duplicate request is refused', async () => {
    await askToBeFriends(maya, theo);
    expect(await refusalOf(askToBeFriends(maya, theo))).toBe('already-requested');
  });

  test('a request to a friend is refused', async () => {
    await befriend(maya, theo);
    expect(await refusalOf(askToBeFriends(theo, maya))).toBe('already-friends');
  });

  test('an unknown code is refused', async () => {
    expect(await refusalOf(maya.call('addFriend', { code: '00000000' }))).toBe('code-not-found');
  });

  test('even the right code is refused after ten wrong ones', async () => {
    await inTurn(10, () => refusalOf(maya.call('addFriend', { code: '00000000' })));
    expect(await refusalOf(askToBeFriends(maya, theo))).toBe('too-many-wrong-codes');
  });
});

describe('answering', () => {
  beforeEach(() => askToBeFriends(maya, theo));

  test('accepting makes two people friends', async () => {
    await answer(theo, maya, true);
    expect(await friendshipsOf(maya)).toMatchObject([{ status: 'accepted' }]);
  });

  test('accepting twice notifies the sender once', async () => {
    await inTurn(2, () => answer(theo, maya, true));
    expect(await sentTo(maya, 'friend-accepted')).toMatchObject([{ fromName: 'Theo' }]);
  });

  test('the sender cannot accept their own request', async () => {
    expect(await refusalOf(answer(maya, theo, true))).toBe('request-gone');
  });

  test('a withdrawn request cannot be accepted', async () => {
    await unfriend(maya, theo);
    expect(await refusalOf(answer(theo, maya, true))).toBe('request-gone');
  });

  test('a declined request cannot be sent again, even after withdrawing it', async () => {
    await answer(theo, maya, false);
    await unfriend(maya, theo);
    expect(await refusalOf(askToBeFriends(maya, theo))).toBe('already-requested');
  });

  test('someone who declined can ask in their turn', async () => {
    await answer(theo, maya, false);
    await askToBeFriends(theo, maya);
    expect(await friendshipsOf(maya)).toMatchObject([
      { requesterId: theo.userId, status: 'pending' },
    ]);
  });
});

describe('ending', () => {
  test('removing a friend ends the friendship for both', async () => {
    await befriend(maya, theo);
    await unfriend(theo, maya);
    expect(await friendshipsOf(maya)).toEqual([]);
  });

  test('a block ends the friendship', async () => {
    await befriend(maya, theo);
    await block(maya, theo);
    await eventually(async () => expect(await friendshipsOf(theo)).toEqual([]));
  });

  test('a blocked person is told only that the code was not found', async () => {
    await block(maya, theo);
    expect(await refusalOf(askToBeFriends(theo, maya))).toBe('code-not-found');
  });

  test('someone who asks a person they blocked is reminded of it', async () => {
    await block(maya, theo);
    expect(await refusalOf(askToBeFriends(maya, theo))).toBe('you-blocked-them');
  });

  test('an unblocked person can ask again', async () => {
    await block(maya, theo);
    await deleteDoc(doc(maya.backend.db, `users/${maya.userId}/blocked/${theo.userId}`));
    expect(await refusalOf(askToBeFriends(theo, maya))).toBeNull();
  });
});
