import { countCodePoints, matchesSearch, sortByName } from '../../src/utils/text';

it('counts an emoji as one character', () => {
  expect(countCodePoints('🍎a')).toBe(2);
});

it.each([
  ['nunez', true],
  [' PARDO sára ', true],
  ['sara gil', false],
])('matches the search %j: %s', (query, expectedResult) => {
  expect(matchesSearch('Sara Núñez Pardo', query)).toBe(expectedResult);
});

it('sorts accented names and numbers in reading order', () => {
  const items = ['Zoe', 'Álex', '10A', '2A'].map((name) => ({ name }));

  expect(sortByName(items).map(({ name }) => name)).toEqual(['2A', '10A', 'Álex', 'Zoe']);
});
