import {createCanvas, loadImage} from '@napi-rs/canvas';
import type {Page} from '@playwright/test';
import {getButton, getScreenText} from '../../pages/app';
import {signIn} from '../../pages/signIn';
import {
  getDetailHeader,
  getSheetButton,
  openTransaction,
} from '../../pages/transactionDetail';
import {removeAttachment, startTransaction} from '../../pages/transactionForm';
import {pickFiles, setDeviceSetting} from '../../support/device';
import {
  createNamedPdfFile,
  createPdfFile,
  createPhotoFile,
  createTransparentPngFile,
} from '../../support/files';
import {expect, test} from '../../support/fixtures';

async function readPixel(page: Page, x: number, y: number): Promise<number[]> {
  const screenshot = await page.screenshot({clip: {x, y, width: 1, height: 1}});
  const context = createCanvas(1, 1).getContext('2d');
  context.drawImage(await loadImage(screenshot), 0, 0);
  return [...context.getImageData(0, 0, 1, 1).data];
}

test.describe('a picked file', () => {
  test.beforeEach(async ({page, staff}) => {
    await signIn(page, staff);
    await startTransaction(page);
  });

  test('is refused if it is only named like a PDF', async ({page}) => {
    await pickFiles(getButton(page, 'PDF'), createNamedPdfFile('Notes'));

    await expect(page.getByText(/isn’t really a PDF/)).toBeVisible();
    await expect(getButton(page, 'Receipt 1')).toBeHidden();
  });

  test('of 800 by 6000 pixels must be taken in parts', async ({page}) => {
    await pickFiles(
      getButton(page, 'Photos'),
      createTransparentPngFile(800, 6000),
    );

    await expect(page.getByText(/Take the receipt in parts/)).toBeVisible();
    await expect(getButton(page, 'Receipt 1')).toBeHidden();
  });

  test('with transparent pixels is shown on white', async ({page}) => {
    await pickFiles(
      getButton(page, 'Photos'),
      createTransparentPngFile(600, 800),
    );
    await getButton(page, 'Receipt 1').click();
    await expect(page.getByRole('img', {name: 'Receipt 1'})).toBeInViewport({
      ratio: 1,
    });

    await expect
      .poll(() => readPixel(page, 5, 400))
      .toEqual([255, 255, 255, 255]);
  });
});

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
