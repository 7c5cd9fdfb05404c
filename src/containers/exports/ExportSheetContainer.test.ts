import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {createTestPlatform} from '../../../dev/testing/createTestPlatform';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderApp, signIn} from '../../../dev/testing/renderApp';

async function exportFromReports(
  responseHeaders: Record<string, string>,
  locale = 'en-US',
) {
  const server = createTestServer();
  const platform = createTestPlatform(server);
  renderApp({...platform, device: {...platform.device, locale}});
  await signIn(server.staff);
  jest
    .spyOn(platform.fileStore, 'downloadFile')
    .mockResolvedValue({status: 200, headers: new Headers(responseHeaders)});
  fireEvent.press(screen.getByLabelText('Reports'));
  fireEvent.press(await screen.findByRole('button', {name: 'Export entries'}));
  fireEvent.press(await screen.findByText('Export and share'));
  return platform;
}

test('an export claims no success, because its share may have been cancelled', async () => {
  const showToast = jest.spyOn(Toast, 'show');

  const platform = await exportFromReports({});

  await waitFor(() => expect(screen.queryByText('Format')).toBeNull());
  expect(platform.shareSheet.shareFile).toHaveBeenCalled();
  expect(showToast).not.toHaveBeenCalled();
});

test.each([
  ['en-US', 'comma'],
  ['de-DE', 'semicolon'],
  ['de-CH', 'comma'],
])('a phone in %s requests the %s dialect of CSV', async (locale, dialect) => {
  const platform = await exportFromReports({}, locale);

  await waitFor(() => expect(screen.queryByText('Format')).toBeNull());
  expect(
    jest.mocked(platform.fileStore).downloadFile.mock.lastCall?.[0].url,
  ).toContain(`csv_dialect=${dialect}`);
});

test.each([
  ['7', '1', 'A receipt is missing for entry #7'],
  ['7,12', '2', 'Receipts are missing for entries #7, #12'],
  ['7,12', '5', 'Receipts are missing for entries #7, #12 and 3 more'],
])(
  'an archive is shared and names the transactions %s of %s with missing receipts',
  async (numbers, count, expectedTitle) => {
    const platform = await exportFromReports({
      'missing-receipt-transaction-numbers': numbers,
      'missing-receipt-transaction-count': count,
    });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(platform.shareSheet.shareFile).toHaveBeenCalled();
  },
);
