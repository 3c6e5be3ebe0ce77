import { phoneLink, websiteLink } from './links';

test.each(['https://example.com/menu', 'HTTP://example.com'])('%s is a website', (text) => {
  expect(websiteLink(text)).toBe(text);
});

test.each([
  'javascript:alert(1)',
  'intent://scan#Intent;end',
  'yeswhere://join/K7RM4X',
  'file:///etc/hosts',
])('%s is not a website', (text) => {
  expect(websiteLink(text)).toBeNull();
});

test.each([
  ['+598 2901-1234', 'tel:+59829011234'],
  ['(541) 555 0100; (541) 555 0101', 'tel:5415550100'],
  ['*#06#', 'tel:06'],
  ['ask at the door', null],
])('the phone number "%s" dials %s', (text, link) => {
  expect(phoneLink(text)).toBe(link);
});
