import {getButton} from '../../pages/app';
import {signIn} from '../../pages/signIn';
import {
  getDetailHeader,
  getSheetButton,
  openTransaction,
} from '../../pages/transactionDetail';
import {
  getDescriptionInput,
  startTransaction,
} from '../../pages/transactionForm';
import {expect, test} from '../../support/fixtures';

const VIEWPORT = {width: 375, height: 667};
/** The area that a keyboard leaves. The preview has no keyboard, so only the layout is tested. */
const SHORT_VIEWPORT = {...VIEWPORT, height: VIEWPORT.height - 300};

test.use({viewport: VIEWPORT, hasTouch: true});

test('Submit stays visible and tappable in a short viewport', async ({
  page,
  staff,
}) => {
  await signIn(page, staff);
  await startTransaction(page, {description: 'Hall'});
  await page.setViewportSize(SHORT_VIEWPORT);
  await expect(getDescriptionInput(page)).toBeFocused();

  await expect(getButton(page, 'Submit')).toBeInViewport({ratio: 1});
  await getButton(page, 'Submit').tap();
  await expect(getDetailHeader(page)).toContainText('Pending');
});

for (const [decision, expectedStatus] of [
  ['Approve', 'Approved'],
  ['Reject', 'Rejected'],
] as const) {
  test(`${decision} stays visible and tappable in a short viewport`, async ({
    page,
    admin,
    staff,
  }) => {
    await staff.createTransaction();
    await signIn(page, admin);
    await openTransaction(page, 'Rent');
    await getButton(page, decision).tap();
    await page.setViewportSize(SHORT_VIEWPORT);
    await page.getByRole('textbox', {name: 'Note'}).fill('Checked');

    await expect(getSheetButton(page, decision)).toBeInViewport({ratio: 1});
    await getSheetButton(page, decision).tap();
    await expect(getDetailHeader(page)).toContainText(expectedStatus);
  });
}

test('a focused multiline field stays visible when the viewport shrinks', async ({
  page,
  admin,
  staff,
}) => {
  await staff.createTransaction();
  await signIn(page, admin);
  await openTransaction(page, 'Rent');
  await getButton(page, 'Reject').tap();
  const noteField = page.getByRole('textbox', {name: 'Note'});
  await noteField.focus();

  await page.setViewportSize(SHORT_VIEWPORT);

  await expect(noteField).toBeInViewport({ratio: 1});
});
