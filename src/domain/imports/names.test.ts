import {buildNameChoice} from './names';

test.each([
  ['create', {action: 'create'}],
  ['skip', {action: 'skip'}],
  ['category-2', {action: 'map', target_id: 'category-2'}],
])('choosing %s replaces an earlier mapping', (value, expectedFields) => {
  const name = {name: 'Fees', type: 'income'} as const;

  expect(
    buildNameChoice({...name, action: 'map', target_id: 'category-1'}, value),
  ).toEqual({...name, ...expectedFields});
});
