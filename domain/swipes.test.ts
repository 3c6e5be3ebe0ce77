import { applyOperations } from './swipes';

const empty = { planId: 'dinner', userId: 'maya', entries: [], operationIds: [], createdAt: 0 };

/** `'like a'` likes the place `a`. Ids follow position, so a repeated list repeats its ids. */
function operations(...steps) {
  return steps.map((step, index) => {
    const [action, placeId] = step.split(' ');
    return { id: `op-${index}`, action, placeId };
  });
}

const shown = (log) =>
  log.entries.map(({ liked, placeId }) => `${liked ? 'like' : 'pass'} ${placeId}`);
const after = (...steps) => shown(applyOperations(empty, operations(...steps), 1));

test('swipes are kept in the order made', () => {
  expect(after('pass b', 'like a')).toEqual(['pass b', 'like a']);
});

test('an undo takes back the swipe on its own place only', () => {
  expect(after('like a', 'like b', 'undo a')).toEqual(['like b']);
});

test('an undo of a place never swiped changes nothing', () => {
  expect(after('like a', 'undo b')).toEqual(['like a']);
});

test('a like, an undo and a pass leave the pass', () => {
  expect(after('like a', 'undo a', 'pass a')).toEqual(['pass a']);
});

test('a second look overwrites the pass where it stands', () => {
  expect(after('pass a', 'pass b', 'like a')).toEqual(['like a', 'pass b']);
});

test.each(['like a', 'pass a'])('undoing a second look (%s) restores the pass', (secondLook) => {
  expect(after('pass a', secondLook, 'undo a')).toEqual(['pass a']);
});

test('a card passed on two phones comes back after two undos', () => {
  expect(after('pass a', 'pass a', 'undo a', 'undo a')).toEqual([]);
});

test('a like that arrives again after its undo stays undone', () => {
  const undone = applyOperations(empty, operations('like a', 'undo a'), 1);
  expect(applyOperations(undone, operations('like a'), 2)).toEqual(undone);
});

test('only the latest thousand operation ids are remembered', () => {
  const many = operations(...Array(1200).fill('pass a'));
  expect(applyOperations(empty, many, 1).operationIds).toEqual(many.slice(200).map(({ id }) => id));
});
