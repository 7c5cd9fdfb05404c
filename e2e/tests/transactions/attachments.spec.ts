import {getButton, getScreenText} from '../../pages/app';
import {signIn} from '../../pages/signIn';
import {
  getDetailHeader,
  getSheetButton,
  openTransaction,
} from '../../pages/transactionDetail';
import {removeAttachment, startTransaction} from '../../pages/transactionForm';
import {pickFiles, setDeviceSetting} from '../../support/device';
import {createPdfFile, createPhotoFile} from '../../support/files';
import {expect, test} from '../../support/fixtures';

test.describe('after the camera permission is denied', () => {
  test.beforeEach(async ({page, staff}) => {
    await signIn(page, staff);
    await setDeviceSetting(page, 'camera', 'denied');
    await startTransaction(page);
    await getButton(page, 'Camera').click();
  });

  test('a sheet offers the system settings', async ({page}) => {
    await expect(getScreenText(page, 'Camera access is off')).toBeVisible();
    await expect(getSheetButton(page, 'Open Settings')).toBeVisible();
  });

  test('a photo can be attached from the library', async ({page}) => {
    await pickFiles(
      getSheetButton(page, 'Choose from photos'),
      createPhotoFile(),
    );

    await expect(getButton(page, 'Receipt 1')).toBeVisible();
  });
});

test('an edit replaces a stored attachment', async ({page, staff}) => {
  const {id} = await staff.createTransaction({is_draft: true});
  await staff.uploadAttachment(id, createPhotoFile());
  await signIn(page, staff);
  await openTransaction(page, 'Rent');
  await expect(getButton(page, 'Receipt 1')).toBeVisible();
  await getButton(page, 'Edit').click();
  await pickFiles(getButton(page, 'PDF'), createPdfFile());
  await expect(getButton(page, 'Receipt 2')).toBeVisible();
  await removeAttachment(page, 1);
  await getButton(page, 'Submit').click();

  await expect(getDetailHeader(page)).toContainText('Pending');
  expect(await staff.getTransaction(id)).toMatchObject({
    attachments: [{mime: 'application/pdf'}],
  });
});

test.describe('the viewer', () => {
  test.beforeEach(async ({page, staff}) => {
    const {id} = await staff.createTransaction({is_draft: true});
    await staff.uploadAttachment(id, createPdfFile());
    await staff.uploadAttachment(id, createPhotoFile());
    await signIn(page, staff);
    await openTransaction(page, 'Rent');
    await getButton(page, 'Receipt 2').click();
    await expect(page.getByRole('img', {name: 'Receipt 2'})).toBeInViewport();
  });

  test('pages from the tapped photo to a PDF', async ({page}) => {
    await getButton(page, 'Previous receipt').click();

    await expect(getScreenText(page, 'Receipt 1 of 2')).toBeVisible();
    await expect(page.getByTitle('PDF')).toBeInViewport();
  });

  test('zooms in and out on a double tap', async ({page}) => {
    const photo = page.getByRole('img', {name: 'Receipt 2'});
    const getPhotoWidth = async () => (await photo.boundingBox())?.width;

    await page.mouse.dblclick(195, 400);
    await expect.poll(getPhotoWidth).toBeCloseTo(390 * 2.5);
    await page.mouse.dblclick(195, 400);
    await expect.poll(getPhotoWidth).toBeCloseTo(390);
  });
});
