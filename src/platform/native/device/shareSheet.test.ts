import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
}));

test('a file is shared by its encoded URI, and cancelling is not an error', async () => {
  await shareSheet.shareFile(
    {area: 'cache', path: 'exports/École #1.csv'},
    'text/csv',
  );

  expect(jest.mocked(Share).open.mock.calls).toEqual([
    [
      {
        url: 'file:///cache/ledgerline/exports/%C3%89cole%20%231.csv',
        type: 'text/csv',
        failOnCancel: false,
        showAppsToView: true,
      },
    ],
  ]);
});

test('text is shared as the message', async () => {
  await shareSheet.shareText('Rent · $45.50');

  expect(jest.mocked(Share).open.mock.lastCall).toEqual([
    {message: 'Rent · $45.50', failOnCancel: false},
  ]);
});
