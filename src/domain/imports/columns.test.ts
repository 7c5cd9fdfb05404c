import {getColumnLetters} from './columns';

test.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [99, 'CV'],
])('column %i is named %s', (index, expectedLetters) => {
  expect(getColumnLetters(index)).toBe(expectedLetters);
});
