import {expect} from '@playwright/test';
import {test} from './fixtures';

test('a lookup returns only the transactions that the user may read', async ({
  admin,
  staff,
  otherStaff,
  draft,
}) => {
  const other = await otherStaff.createTransaction();
  const path = `/transaction-lookup?ids=${draft.id},${other.id}`;

  expect(await staff.get(path)).toMatchObject([{id: draft.id}]);
  expect(await admin.get(path)).toMatchObject([{id: draft.id}, {id: other.id}]);
});
