import {moveItem} from './ordering';

test.each([
  [0, 1, ['b', 'a', 'c']],
  [2, 1, ['a', 'c', 'b']],
])('moving index %i to %i gives %j', (fromIndex, toIndex, expectedItems) => {
  const items = Object.freeze(['a', 'b', 'c']);
  expect(moveItem(items, fromIndex, toIndex)).toEqual(expectedItems);
});
