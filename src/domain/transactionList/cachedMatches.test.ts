import {createTestServer} from '../../../dev/testing/createTestServer';
import {listCachedMatches} from './cachedMatches';

const {staff, addTransaction} = createTestServer();
const later = addTransaction(staff, {date: '2020-02-01'});
const earlier = addTransaction(staff, {date: '2020-01-01'});

test('rows of several lists are returned once each, latest date first', () => {
  expect(listCachedMatches([earlier, later, earlier], {}, {})).toEqual([
    later,
    earlier,
  ]);
});

test('only the newest version of a row is matched', () => {
  const approved = {...later, status: 'approved' as const, version: 2};

  expect(listCachedMatches([approved, later], {status: 'pending'}, {})).toEqual(
    [],
  );
});
