import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

async function renderApprovals(server = createTestServer()) {
  server.addTransaction(server.staff, {
    description: 'Hall',
    date: '2025-03-10',
  });
  const app = await renderSignedInApp('admin', server);
  fireEvent.press(await screen.findByLabelText('Approvals, 1 waiting'));
  return {
    ...app,
    card: await screen.findByRole('button', {name: /^Hall, Rent/}),
  };
}

test("a screen reader's Approve action reviews the transaction after confirmation", async () => {
  const {server, card} = await renderApprovals();

  fireEvent(card, 'accessibilityAction', {
    nativeEvent: {actionName: 'approve'},
  });
  fireEvent.press(await screen.findByLabelText('Approve'));

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(server.listTransactions()).toMatchObject([{status: 'approved'}]);
});

test('a long press starts a selection with that transaction', async () => {
  const {card} = await renderApprovals();

  fireEvent(card, 'longPress');

  expect(screen.getByRole('checkbox', {name: /^Hall/})).toBeChecked();
});

test('a failed bulk review shows the error and can be retried', async () => {
  const {platform, card} = await renderApprovals();
  fireEvent(card, 'longPress');
  fireEvent.press(screen.getByLabelText('Approve selected'));
  platform.network.failNextRequest(
    {errorCode: 'service_unavailable'},
    'POST /approvals/review',
  );

  fireEvent.press(await screen.findByLabelText('Approve'));
  expect(await screen.findByText(/server is unavailable/)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Approve'));

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('a transaction dated in a closed period is marked', async () => {
  const server = createTestServer();
  server.state.settings.closed_through_date = '2025-03-10';

  await renderApprovals(server);

  expect(screen.getByText('Closed period')).toBeOnTheScreen();
});

test('going offline replaces the queue with "Needs connection"', async () => {
  const {platform} = await renderApprovals();

  act(() => platform.connectivityMonitor.setOnline(false));

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Approve: Hall')).toBeNull();
});

test('a thumbnail opens the receipt', async () => {
  const server = createTestServer();
  const {id} = server.addTransaction(server.staff, {is_draft: true});
  const jpeg = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
  server.requestAs(
    server.staff,
    'POST',
    `/transactions/${id}/attachments`,
    jpeg,
  );
  server.requestAs(server.staff, 'POST', `/transactions/${id}/submit`);
  await renderSignedInApp('admin', server);
  fireEvent.press(await screen.findByLabelText('Approvals, 1 waiting'));

  fireEvent.press(await screen.findByLabelText('Open receipt: Rent'));

  expect(
    await screen.findByRole('heading', {name: /^Receipt/}),
  ).toBeOnTheScreen();
});
