import {calculateDonutArcs} from './donutArcs';

test('a single amount fills the circle', () => {
  expect(calculateDonutArcs([5], 100, 2)).toEqual([{offset: 0, length: 100}]);
});

test('arcs are proportional and separated by the gap', () => {
  expect(calculateDonutArcs([3, 1], 100, 2)).toEqual([
    {offset: 1, length: 73},
    {offset: 76, length: 23},
  ]);
});

test('a share smaller than the gap keeps a positive length', () => {
  expect(calculateDonutArcs([99, 1], 100, 2)[1]?.length).toBe(0.5);
});
