import { quickPicks } from './quick-picks';

const labelsAt = (wallNow) => quickPicks(wallNow).map(({ label }) => label);

test('on a Monday morning all four lie ahead', () => {
  expect(quickPicks('2027-01-11T09:00')).toEqual([
    { label: 'Tonight', wallTime: '2027-01-11T19:30' },
    { label: 'Tomorrow', wallTime: '2027-01-12T19:30' },
    { label: 'Friday night', wallTime: '2027-01-15T19:30' },
    { label: 'Saturday brunch', wallTime: '2027-01-16T11:00' },
  ]);
});

test('late on Friday, neither Tonight nor Friday night is offered', () => {
  expect(labelsAt('2027-01-15T21:00')).toEqual(['Tomorrow', 'Saturday brunch']);
});

test('on Saturday afternoon, brunch is over', () => {
  expect(labelsAt('2027-01-16T14:00')).not.toContain('Saturday brunch');
});
