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
/** The app's root shrinks by the keyboard's height, which a shorter viewport reproduces. */
const VIEWPORT_ABOVE_KEYBOARD = {...VIEWPORT, height: VIEWPORT.height - 300};

test.use({viewport: VIEWPORT, hasTouch: true});

test('Submit stays above the keyboard and responds to the first tap', async ({
  page,
  staff,
}) => {
  await signIn(page, staff);
  await startTransaction(page, {description: 'Hall'});
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  await expect(getDescriptionInput(page)).toBeFocused();

  await expect(getButton(page, 'Submit')).toBeInViewport({ratio: 1});
  await getButton(page, 'Submit').tap();
  await expect(getDetailHeader(page)).toContainText('Pending');
});

for (const [decision, expectedStatus] of [
  ['Approve', 'Approved'],
  ['Reject', 'Rejected'],
] as const) {
  test(`${decision} stays above the keyboard and responds to the first tap`, async ({
    page,
    admin,
    staff,
  }) => {
    await staff.createTransaction();
    await signIn(page, admin);
    await openTransaction(page, 'Rent');
    await getButton(page, decision).tap();
    await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
    await page.getByRole('textbox', {name: 'Note'}).fill('Checked');

    await expect(getSheetButton(page, decision)).toBeInViewport({ratio: 1});
    await getSheetButton(page, decision).tap();
    await expect(getDetailHeader(page)).toContainText(expectedStatus);
  });
}
