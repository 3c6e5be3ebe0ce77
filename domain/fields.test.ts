import { idSchema, lineOfText } from './fields';

const line = lineOfText(5, 'Write something.');
const complaintAbout = (text) => line.safeParse(text).error?.issues[0].message;

test('a line is trimmed, and its breaks become single spaces', () => {
  expect(line.parse('  a\r\n\tb\u0000c ')).toBe('a b c');
});

test('a line of only spaces counts as empty', () => {
  expect(complaintAbout(' \n ')).toBe('Write something.');
});

test('an emoji counts as one character', () => {
  expect(line.parse('🎉🎉🎉🎉🎉')).toBe('🎉🎉🎉🎉🎉');
});

test.each(['abcdef', '🎉🎉🎉🎉🎉🎉'])('%s is one character too long', (text) => {
  expect(complaintAbout(text)).toBe('Use 5 characters or fewer.');
});

test.each(['node-123', 'a_b', '0f8fad5b-d9cb-469f-a165-70867728950e'])('%s is an id', (id) => {
  expect(idSchema.parse(id)).toBe(id);
});

test.each(['', '..', 'a/b', '__name__', 'a b', 'a\n', 'a'.repeat(129)])(
  '%j is not an id',
  (text) => {
    expect(idSchema.safeParse(text).success).toBe(false);
  },
);
