import { formatOrdinal, formatPoints, formatRecord, formatSpread } from '@/utils/formatNumber';

it.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [11, '11th'],
  [13, '13th'],
  [21, '21st'],
  [112, '112th'],
])('formats rank %d as %s', (rank, expected) => {
  expect(formatOrdinal(rank)).toBe(expected);
});

it.each([
  [84.5, '84.5'],
  [83, '83'],
  [-7, '−7'],
  [-0, '0'],
  [0.1 + 0.2, '0.3'],
])('formats %d points as %s', (points, expected) => {
  expect(formatPoints(points)).toBe(expected);
});

it.each([
  [-3.5, '−3.5'],
  [1, '+1'],
  [0, 'PK'],
  [-0, 'PK'],
])('formats line %d as %s', (line, expected) => {
  expect(formatSpread(line)).toBe(expected);
});

it('includes pushes in a record', () => {
  expect(formatRecord(83, 46, 3)).toBe('83–46–3');
});

it('omits zero pushes from a record', () => {
  expect(formatRecord(83, 46, 0)).toBe('83–46');
});
