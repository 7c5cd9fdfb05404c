import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {AccessibilityInfo, RefreshControl} from 'react-native';
import {pressControl} from '../../../dev/testing/controls';
import {
  createTestServer,
  type TestServer,
} from '../../../dev/testing/createTestServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

async function startSelection(server: TestServer) {
  const {platform} = await renderSignedInApp('admin', server);
  await pressControl(/^Approvals, \d+ waiting/);
  await pressControl('Select');
  return platform.network;
}

/** Selects Sam's Hall, 10.00 in cash, and Tom's Strings, 20.00 by card. */
async function selectTwoTransactions() {
  const server = createTestServer();
  const hall = server.addTransaction(server.staff, {
    description: 'Hall',
    amount_minor: 1000,
  });
  server.addTransaction(server.addTestUser('Tom Okafor', 'staff'), {
    description: 'Strings',
    amount_minor: 2000,
    payment_method_id: server.getPaymentMethodId('Card'),
  });
  await startSelection(server);
  await pressControl(/^Hall, Rent/);
  await pressControl(/^Strings, Rent/);
  const changeHall = (action: 'withdraw' | 'submit') =>
    server.requestAs(
      server.staff,
      'POST',
      `/transactions/${hall.id}/${action}`,
    );
  return {changeHall};
}

/** Presses Select all, and holds the response with the queue's second page. */
async function startSelectingAll() {
  const server = createTestServer();
  for (let number = 1; number <= 60; number++) {
    server.addTransaction(server.staff, {description: `Fee ${number}`});
  }
  const network = await startSelection(server);
  const response = network.holdNextResponse('GET /approvals');
  fireEvent.press(await screen.findByText('Select all 60'));
  await act(() => response.handled);
  return response;
}

function refreshQueue() {
  const list = within(screen.getByTestId('approval-list'));
  fireEvent(list.UNSAFE_getByType(RefreshControl), 'refresh');
}

function expectSummary(expectedText: RegExp) {
  return waitFor(() =>
    expect(screen.getByTestId('selection-summary')).toHaveTextContent(
      expectedText,
    ),
  );
}

test('a transaction deselected while Select all loads stays deselected', async () => {
  const response = await startSelectingAll();

  await pressControl(/^Fee 1, Rent/);
  response.release();

  await expectSummary(/^59 selected/);
});

test('a withdrawn transaction leaves the count and the total', async () => {
  const {changeHall} = await selectTwoTransactions();

  changeHall('withdraw');
  refreshQueue();

  await expectSummary(/^1 selected.\$20\.00$/);
});

test('a resubmitted transaction is deselected, also while a filter hides it', async () => {
  const {changeHall} = await selectTwoTransactions();
  await pressControl('Tom Okafor · 1');
  await screen.findByLabelText(/^Strings, Rent/);

  changeHall('withdraw');
  changeHall('submit');
  refreshQueue();

  await expectSummary(/^1 selected.\$20\.00$/);
});

test('the creator filter ends when that creator has nothing pending', async () => {
  const {changeHall} = await selectTwoTransactions();
  await pressControl('Sam Staff · 1');
  await screen.findByLabelText(/^Hall, Rent/);

  changeHall('withdraw');
  refreshQueue();

  expect(await screen.findByLabelText(/^Strings, Rent/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Everyone')).toBeChecked();
});

test('the confirmation shows a subtotal for each payment method', async () => {
  await selectTwoTransactions();

  await pressControl('Approve selected');

  const [cash, card] = await screen.findAllByTestId('payment-method-subtotal');
  expect(cash).toHaveTextContent(/Cash · 1.\$10\.00$/);
  expect(card).toHaveTextContent(/Card · 1.\$20\.00$/);
});

test('a change of the selection is announced to screen readers', async () => {
  await selectTwoTransactions();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^2 selected, .\$30\.00$/),
  );
});
