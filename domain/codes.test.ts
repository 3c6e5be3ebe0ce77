import { CODE_ALPHABET, codeLink, friendCodeSchema, planCodeSchema } from './codes';

test.each([
  ['in lower case', 'abc234'],
  ['with spaces', ' ABC 234 '],
  ['with a hyphen', 'abc-234'],
  ['with the dash that a keyboard puts for a hyphen', 'ABC–234'],
  ['as its link', codeLink('plan', 'ABC234')],
  ['inside the shared message', `Join "Dinner" with code ABC234: ${codeLink('plan', 'ABC234')}.`],
])('a plan code is read %s', (_how, text) => {
  expect(planCodeSchema.parse(text)).toBe('ABC234');
});

test('a friend code is read out of its link', () => {
  expect(friendCodeSchema.parse(`Add me: ${codeLink('friend', 'ABCD2345')}`)).toBe('ABCD2345');
});

test.each(['', 'ABC23', 'ABCD2345', 'ÁBC234', codeLink('friend', 'ABCD2345')])(
  '%j is refused as a plan code, with a hint',
  (text) => {
    expect(planCodeSchema.safeParse(text).error.issues).toMatchObject([
      { message: 'A plan code has 6 letters and numbers.' },
    ]);
  },
);

test('a paste past the limit is refused even though it holds a link', () => {
  const text = `${'x'.repeat(500)} ${codeLink('plan', 'ABC234')}`;
  expect(planCodeSchema.safeParse(text).success).toBe(false);
});

test('codes use no character that passes for another', () => {
  expect(CODE_ALPHABET).not.toMatch(/[01ILO]/);
});
