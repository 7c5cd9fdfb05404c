import {screen} from '@testing-library/react-native';
import {pressButton, pressControl} from '../../../dev/testing/controls';
import {createTestPlatform} from '../../../dev/testing/createTestPlatform';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {
  buildPreview,
  buildQuestion,
  mockImportWrites,
} from '../../../dev/testing/imports';
import {renderApp, signIn} from '../../../dev/testing/renderApp';
import type {ImportPreview} from '../../types/api.generated';

async function renderUploadedFile(preview = buildPreview()) {
  const server = createTestServer();
  const platform = createTestPlatform(server);
  const handleWrite = mockImportWrites(platform);
  handleWrite.mockResolvedValueOnce({status: 200, data: preview});
  renderApp(platform);
  await signIn(server.admin);
  await pressControl('Settings');
  await pressButton(/^Import/);
  await pressButton('Choose a file of entries');
  await screen.findByText('Columns');
  return handleWrite;
}

/** Commits a preview that the server has replaced with `currentPreview`. */
async function commitStalePreview(currentPreview: ImportPreview) {
  const handleWrite = await renderUploadedFile();
  handleWrite
    .mockResolvedValueOnce({
      status: 409,
      data: {code: 'stale_state', message: ''},
    })
    .mockResolvedValueOnce({status: 200, data: currentPreview});
  await pressButton('Continue');
  await pressButton('Import 2 entries');
  await screen.findByText(/the figures have been updated/);
  return handleWrite;
}

test('a stale preview is refreshed, and the next commit confirms the new one', async () => {
  const handleWrite = await commitStalePreview(
    buildPreview({row_count: 1, fingerprint: 'second'}),
  );

  await pressButton('Import 1 entry');

  await screen.findByText('1 entry imported');
  expect(handleWrite.mock.lastCall?.[0].data).toBe(
    '{"expected_fingerprint":"second"}',
  );
});

test('a question that arises during the review leads back to the first step', async () => {
  await commitStalePreview(
    buildPreview({
      questions: [buildQuestion({code: 'similar_entries', row_count: 1})],
    }),
  );

  await pressButton('1 question to answer');

  expect(
    await screen.findByText('Is this row already in the books?'),
  ).toBeOnTheScreen();
});

test('closing the import erases the uploaded file', async () => {
  const handleWrite = await renderUploadedFile();

  await pressButton('Close');

  await screen.findByText('Earlier imports');
  expect(handleWrite.mock.lastCall?.[0]).toMatchObject({
    method: 'delete',
    url: '/imports/upload-1',
  });
});

test('a workbook with several sheets says that only one is read', async () => {
  const file = {...buildPreview().file, sheet_names: ['2024', '2025', '2026']};

  await renderUploadedFile(buildPreview({file}));

  expect(screen.getByText('Reading 1 of 3 sheets')).toBeOnTheScreen();
});
