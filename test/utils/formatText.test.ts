import { getInitials, pluralize } from '@/utils/formatText';

it.each([
  [0, '0 picks'],
  [1, '1 pick'],
  [3, '3 picks'],
])('pluralizes a count of %d as %s', (count, expected) => {
  expect(pluralize(count, 'pick')).toBe(expected);
});

it('uses an irregular plural when given one', () => {
  expect(pluralize(2, 'entry', 'entries')).toBe('2 entries');
});

it.each([
  ['Priya N.', 'PN'],
  ['Dana', 'DA'],
  [' Tess & Joe ', 'TJ'],
  ['🏈 fan', '🏈F'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
