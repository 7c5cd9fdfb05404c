import type {Page} from '@playwright/test';
import assert from 'node:assert';
import type {UserClient} from '../../../dev/support/userClient';
import {getButton, getScreenText} from '../../pages/app';
import {signIn} from '../../pages/signIn';
import {startTransaction} from '../../pages/transactionForm';
import {
  createRotatedPhotoFile,
  EXIF_SIGNATURE,
  inspectPhoto,
} from '../../support/cameraPhoto';
import {pickFiles} from '../../support/device';
import {expect, test} from '../../support/fixtures';

async function submitRotatedPhoto(page: Page): Promise<void> {
  await startTransaction(page);
  await pickFiles(getButton(page, 'Camera'), createRotatedPhotoFile());
  await expect(getButton(page, 'Remove receipt 1')).toBeVisible();
  await getButton(page, 'Submit').click();
  await expect(getScreenText(page, 'Pending')).toBeVisible();
}

async function downloadFirstAttachment(client: UserClient): Promise<Buffer> {
  const [transaction] = await client.listTransactions();
  assert(transaction);
  const [attachment] = (await client.getTransaction(transaction.id))
    .attachments;
  assert(attachment);
  const response = await client.sendRequest(
    'GET',
    `/media/${attachment.media_public_id}`,
  );
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

test.beforeEach(({page, staff}) => signIn(page, staff));

test('a rotated 4000×3000 photo is stored upright at 1500×2000', async ({
  page,
  staff,
}) => {
  await submitRotatedPhoto(page);

  const storedPhoto = await downloadFirstAttachment(staff);
  expect(await inspectPhoto(storedPhoto)).toEqual({
    width: 1500,
    height: 2000,
    isTopLeftWhite: true,
  });
});

test('a photo is stored without the EXIF data that holds its GPS position', async ({
  page,
  staff,
}) => {
  await submitRotatedPhoto(page);

  const storedPhoto = await downloadFirstAttachment(staff);
  expect(storedPhoto.includes(EXIF_SIGNATURE)).toBe(false);
});
