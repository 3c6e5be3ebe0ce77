import { agendaOf, statusChip } from './agenda';

const NOW = 1000;

const plan = (id, fields) => ({
  id,
  status: 'open',
  scheduledAt: null,
  listedUntil: Infinity,
  createdAt: 0,
  placeIds: ['a', 'b'],
  memberIds: ['maya', 'theo'],
  finishedIds: [],
  waitFor: 2,
  ...fields,
});

const keysOf = (plans) => agendaOf(plans, [], NOW).map(({ key }) => key);

test('plans are listed soonest first, and those without a time last', () => {
  const plans = [
    plan('undated'),
    plan('later', { scheduledAt: 3000 }),
    plan('sooner', { scheduledAt: 2000 }),
  ];

  expect(keysOf(plans)).toEqual(['sooner', 'later', 'undated']);
});

test('a match leaves the list once its time has passed', () => {
  expect(keysOf([plan('over', { status: 'matched', listedUntil: NOW })])).toEqual([]);
});

test.each([
  ['Your turn', 1, {}],
  ['Waiting on 1', 2, { finishedIds: ['maya'] }],
  ['Waiting on 3', 2, { finishedIds: ['maya'], waitFor: 4 }],
  ['No match yet', 2, { finishedIds: ['maya', 'theo'] }],
  ['Time passed', 0, { scheduledAt: NOW - 1 }],
])('the status chip can read "%s"', (label, swiped, fields) => {
  expect(statusChip(plan('dinner', fields), 'maya', swiped, NOW).label).toBe(label);
});
