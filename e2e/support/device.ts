import type {Locator, Page} from '@playwright/test';
import {
  getSettingStorageKey,
  type PreviewSettingName,
  type PreviewSettings,
} from '../../dev/preview/previewSettings';
import type {FilePayload} from '../../dev/support/userClient';

/** Changes a setting of the preview's simulated device. The app must be open; the setting survives a reload. */
export function setDeviceSetting<Name extends PreviewSettingName>(
  page: Page,
  name: Name,
  value: PreviewSettings[Name],
): Promise<void> {
  const item: {key: string; value: string} = {
    key: getSettingStorageKey(name),
    value,
  };
  return page.evaluate(
    ({key, value}) => localStorage.setItem(key, value),
    item,
  );
}

/** Presses `pickerButton` (camera, photo library or document) and picks `files`. */
export async function pickFiles(
  pickerButton: Locator,
  ...files: FilePayload[]
): Promise<void> {
  const [fileChooser] = await Promise.all([
    pickerButton.page().waitForEvent('filechooser'),
    pickerButton.click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Gives the page a platform authenticator that stores passkeys and verifies the user. */
export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
