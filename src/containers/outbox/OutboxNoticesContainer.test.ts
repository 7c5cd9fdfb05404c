import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from '../../../dev/testing/controls';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp, restartApp} from '../../../dev/testing/renderApp';
import {
  openOnlyTransaction,
  pressRow,
} from '../../../dev/testing/transactionDetail';

async function deleteDraft({isOnline}: {isOnline: boolean}) {
  const server = createTestServer();
  server.addTransaction(server.staff, {is_draft: true});
  const {platform} = await openOnlyTransaction('staff', server);
  act(() => platform.connectivityMonitor.setOnline(isOnline));
  await pressButton('More actions');
  fireEvent.press(await screen.findByText('Delete'));
  await screen.findByText('Delete this entry?');
  await pressButton('Delete');
}

test('each of three dropped changes has a notice after a restart', async () => {
  const server = createTestServer();
  const drafts = [1, 2, 3].map(() =>
    server.addTransaction(server.staff, {is_draft: true}),
  );
  const {platform} = await renderSignedInApp('staff', server);
  await screen.findAllByTestId('transaction-row');
  act(() => platform.connectivityMonitor.setOnline(false));
  for (const [index, {id}] of drafts.entries()) {
    await pressRow(index);
    await pressButton('Submit');
    await screen.findByText('Saved on this phone');
    await pressButton('Back');
    server.requestAs(server.staff, 'PATCH', `/transactions/${id}`, {
      amount_minor: 77700,
    });
  }
  act(() => platform.connectivityMonitor.setOnline(true));
  await screen.findByText('3 changes weren’t saved');

  restartApp(platform);

  const notices = await screen.findAllByRole('button', {
    name: /Your submission didn’t go through/,
  });
  expect(notices).toHaveLength(3);
});

test('a deletion is confirmed once the server has it', async () => {
  await deleteDraft({isOnline: true});

  expect(await screen.findByText('Entry deleted')).toBeOnTheScreen();
});

test('an offline deletion is reported as not sent', async () => {
  await deleteDraft({isOnline: false});

  expect(await screen.findByText('Deletion not sent yet')).toBeOnTheScreen();
  expect(screen.queryByText('Entry deleted')).toBeNull();
});

test('a queued deletion can be discarded from its notice', async () => {
  await deleteDraft({isOnline: false});

  fireEvent.press(await screen.findByText('A deletion is waiting to be sent'));
  await pressButton('Discard changes');
  await screen.findByText('Discard unsent changes?');
  await pressButton('Discard changes');

  await screen.findByText('Changes discarded');
  expect(await screen.findByRole('button', {name: 'Submit'})).toBeOnTheScreen();
});
