import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {pressButton} from '../../../dev/testing/controls';
import {createTestPlatform} from '../../../dev/testing/createTestPlatform';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {
  renderApp,
  renderSignedInApp,
  submitSignInForm,
} from '../../../dev/testing/renderApp';
import {openOnlyTransaction} from '../../../dev/testing/transactionDetail';

async function openDeletionSheet() {
  fireEvent.press(await screen.findByLabelText('Settings'));
  fireEvent.press(await screen.findByText('Request account deletion'));
}

async function renderAppWithUnsentTransaction() {
  const app = await renderSignedInApp('staff');
  app.platform.network.selectFault = ({method, path}) =>
    method === 'POST' && path === '/transactions' ? 'lose_request' : undefined;
  await pressButton('Add entry');
  fireEvent.press(await screen.findByRole('radio', {name: 'Rent'}));
  fireEvent.changeText(screen.getByLabelText(/^Amount/), '45.50');
  await pressButton('Submit');
  await pressButton('Back');
  return app;
}

async function renderErasedAccount() {
  const {server, platform} = await renderAppWithUnsentTransaction();
  act(() => platform.connectivityMonitor.setOnline(false));
  server.eraseUser(server.staff);
  act(() => platform.connectivityMonitor.setOnline(true));
  await screen.findByText('Your account was deleted');
  return platform;
}

test('a sign-in with an open request asks whether to keep the account', async () => {
  const server = createTestServer();
  server.requestAs(server.staff, 'POST', '/deletion-requests');
  renderApp(createTestPlatform(server));
  await submitSignInForm(server.staff);

  await pressButton('Keep my account');

  await screen.findByText('Deletion request cancelled');
  expect(server.state.deletionRequests).toEqual([]);
});

test('an open request adds a badge to an admin’s Settings tab', async () => {
  const server = createTestServer();
  server.requestAs(server.staff, 'POST', '/deletion-requests');

  await renderSignedInApp('admin', server);

  expect(screen.getByLabelText(/^Settings.*1/)).toBeOnTheScreen();
});

test('the only admin is told that their request needs another admin', async () => {
  await renderSignedInApp('admin');

  await openDeletionSheet();

  expect(await screen.findByText('You’re the only admin')).toBeOnTheScreen();
});

test('the request warns of a transaction that cannot be sent', async () => {
  await renderAppWithUnsentTransaction();

  await openDeletionSheet();

  expect(await screen.findByText(/it can’t be sent/)).toBeOnTheScreen();
});

test('the request warns of a change that a conflict left on the phone', async () => {
  const server = createTestServer();
  const {id} = server.addTransaction(server.staff, {is_draft: true});
  await openOnlyTransaction('staff', server);
  server.requestAs(server.staff, 'PATCH', `/transactions/${id}`, {
    amount_minor: 77700,
  });
  await pressButton('Submit');
  await screen.findByText(/Your submission didn’t go through/);
  await pressButton('Back');

  await openDeletionSheet();

  expect(await screen.findByText(/it can’t be sent/)).toBeOnTheScreen();
});

test('an erased user shares an unsent transaction with its category and payment method', async () => {
  const {shareSheet} = await renderErasedAccount();

  await userEvent.press(screen.getByText('Share with the school'));

  expect(shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Expense · $45.50 · Rent · Cash'),
  );
});

test('removing an erased user’s data returns to Sign-in', async () => {
  await renderErasedAccount();

  await pressButton('Remove from this phone');
  await pressButton('Remove');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
