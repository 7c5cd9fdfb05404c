import {getButton, getScreenText, getTab, openTab} from '../pages/app';
import {getApprovalCard, swipeCard} from '../pages/approvals';
import {signIn} from '../pages/signIn';
import {confirmReview} from '../pages/transactionDetail';
import {getListRow} from '../pages/transactionList';
import {expect, test} from '../support/fixtures';

test("a submission and its approval appear in the other user's app without a refresh", async ({
  page,
  openDevice,
  admin,
  staff,
}) => {
  const staffPage = await openDevice();
  await staff.createTransaction({description: 'Hall', is_draft: true});
  await signIn(staffPage, staff);
  await openTab(staffPage, 'Transactions');
  await signIn(page, admin);
  await openTab(page, 'Approvals');
  await expect(getScreenText(page, 'Nothing to review')).toBeVisible();

  await getListRow(staffPage, 'Hall').click();
  await getButton(staffPage, 'Submit').click();
  await getButton(staffPage, 'Back').click();
  await expect(getListRow(staffPage, 'Hall')).toContainText('Pending');
  await expect(getTab(page, 'Approvals')).toHaveAccessibleName(
    'Approvals, 1 waiting',
  );

  await getButton(page, 'Approve: Hall').click();
  await confirmReview(page, 'Approve');
  await expect(getListRow(staffPage, 'Hall')).toContainText('Approved');
});

for (const {direction, distance, label, expectedStatus} of [
  {
    direction: 'right',
    distance: 170,
    label: 'Approve',
    expectedStatus: 'approved',
  },
  {
    direction: 'left',
    distance: -170,
    label: 'Reject',
    expectedStatus: 'rejected',
  },
] as const) {
  test(`a transaction swiped ${direction} is ${expectedStatus} after confirmation`, async ({
    page,
    admin,
    staff,
  }) => {
    const {id} = await staff.createTransaction({description: 'Hall'});
    await signIn(page, admin);
    await openTab(page, 'Approvals');

    await swipeCard(getApprovalCard(page, 'Hall'), distance);
    await confirmReview(page, label);

    await expect(getScreenText(page, 'Nothing to review')).toBeVisible();
    expect((await admin.getTransaction(id)).status).toBe(expectedStatus);
  });
}

test('a swipe of less than 120 points opens nothing', async ({
  page,
  admin,
  staff,
}) => {
  await staff.createTransaction({description: 'Hall'});
  await signIn(page, admin);
  await openTab(page, 'Approvals');

  await swipeCard(getApprovalCard(page, 'Hall'), 110);

  await expect(getApprovalCard(page, 'Hall')).toBeInViewport({ratio: 1});
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Approve: Hall')).toBeVisible();
});

test('a possible duplicate links to the other transaction', async ({
  page,
  admin,
  staff,
}) => {
  const original = await admin.createTransaction({description: 'HALL'});
  await staff.createTransaction({description: 'Hall'});
  await signIn(page, admin);
  await openTab(page, 'Approvals');

  await page
    .getByRole('link', {
      name: `Possible duplicate of entry #${original.number}`,
    })
    .click();

  await expect(getScreenText(page, 'HALL')).toBeVisible();
});

test.describe('with motion', () => {
  test.use({contextOptions: {reducedMotion: 'no-preference'}});

  test('the next card moves into the position of a reviewed one', async ({
    page,
    admin,
    staff,
  }) => {
    const {id} = await staff.createTransaction({description: 'Hall'});
    await staff.createTransaction({description: 'Strings'});
    await signIn(page, admin);
    await openTab(page, 'Approvals');
    await expect(getApprovalCard(page, 'Hall')).toBeInViewport();
    const firstBox = await getApprovalCard(page, 'Hall').boundingBox();

    await admin.approveTransaction(id);

    await expect
      .poll(() => getApprovalCard(page, 'Strings').boundingBox())
      .toEqual(firstBox);
  });
});
