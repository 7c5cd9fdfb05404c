import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../dev/testing/controls';
import {
  createTestServer,
  type TestServer,
} from '../../../dev/testing/createTestServer';
import {openOnlyTransaction} from '../../../dev/testing/transactionDetail';

/** Offline, changes a draft of 60.00 to 62.00 with a photo. Reconnects after `changeOnServer`. */
async function dropChange(
  changeOnServer: (server: TestServer, path: string) => void,
) {
  const server = createTestServer();
  const {id} = server.addTransaction(server.staff, {
    amount_minor: 6000,
    is_draft: true,
  });
  const {platform} = await openOnlyTransaction('staff', server);
  const {attachmentPicker, connectivityMonitor} = platform;
  attachmentPicker.results.camera = {
    status: 'picked',
    files: [attachmentPicker.createPickedFile()],
  };
  act(() => connectivityMonitor.setOnline(false));
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '62');
  await pressButton('Camera');
  await screen.findByRole('button', {name: 'Receipt 1'});
  await pressButton('Submit');
  await screen.findByText('Saved on this phone');

  changeOnServer(server, `/transactions/${id}`);
  act(() => connectivityMonitor.setOnline(true));
  await screen.findByText('Your change wasn’t saved');
  return {server, platform};
}

function dropChangeAfterReview(decision: 'approve' | 'reject') {
  return dropChange((server, path) => {
    server.requestAs(server.staff, 'POST', `${path}/submit`);
    server.requestAs(server.admin, 'POST', `${path}/${decision}`);
  });
}

test('the notice says who decided what, and what is kept', async () => {
  await dropChangeAfterReview('reject');

  expect(
    screen.getByText(
      'Ada Admin rejected this entry first. Your $62.00 and your photo are still on this phone.',
    ),
  ).toBeOnTheScreen();
});

test('"Use my changes" submits the kept values and photo, and keeps the other phone’s fields', async () => {
  const {server} = await dropChange(({requestAs, staff}, path) => {
    requestAs(staff, 'PATCH', path, {description: 'Grade 3 books'});
  });

  await pressButton('Use my changes');
  await screen.findByLabelText('Amount');
  await pressButton('Submit');

  await screen.findByText('Submitted by Sam Staff');
  expect(server.listTransactions()).toMatchObject([
    {amount_minor: 6200, description: 'Grade 3 books', attachment_count: 1},
  ]);
  expect(screen.queryByText('Your change wasn’t saved')).toBeNull();
});

test('the photo of a locked transaction can be saved, and stays on the phone', async () => {
  const {platform} = await dropChangeAfterReview('approve');

  await pressButton('Save photo');

  await waitFor(() =>
    expect(platform.shareSheet.shareFile).toHaveBeenCalledTimes(1),
  );
  const [location] = platform.shareSheet.shareFile.mock.calls[0] ?? [];
  expect(platform.fileStore.listPaths('cache')).toContain(location?.path);
  expect(platform.fileStore.listPaths('documents')).toHaveLength(1);
});

test('a confirmed discard removes the notice and the photo', async () => {
  const {platform} = await dropChangeAfterReview('reject');

  await pressButton('Discard');
  await screen.findByText('Discard your unsaved change?');
  await pressButton('Discard');

  await waitFor(() =>
    expect(screen.queryByText('Your change wasn’t saved')).toBeNull(),
  );
  expect(platform.fileStore.listPaths('documents')).toEqual([]);
});
