import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {
  createTestServer,
  type TestServer,
} from '../../../dev/testing/createTestServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';
import type {Role} from '../../types/api.generated';

async function renderList(server: TestServer, role: Role = 'admin') {
  const app = await renderSignedInApp(role, server);
  fireEvent.press(screen.getByLabelText('Transactions'));
  await screen.findByLabelText('All filters');
  return app;
}

function searchFor(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search entries'), query);
}

const findTotals = () => screen.findByTestId('list-totals');

test('a search shows its totals, with the pending amount separate', async () => {
  const server = createTestServer();
  server.addTransaction(server.admin, {amount_minor: 1000});
  server.addTransaction(server.staff, {amount_minor: 200});
  await renderList(server);

  searchFor('rent');

  const totals = await findTotals();
  expect(totals).toHaveTextContent(/Expense−\$10\.00/);
  expect(totals).toHaveTextContent(
    /1 approved · 1 waiting \(−\$2\.00\) isn’t counted/,
  );
});

test('the totals name the currency that they exclude', async () => {
  const server = createTestServer();
  server.addTransaction(server.admin);
  server.state.settings.currency = 'EUR';
  server.addTransaction(server.admin, {amount_minor: 1000});
  await renderList(server);

  searchFor('rent');

  expect(await findTotals()).toHaveTextContent(/Net−€10\.00.*Entries in USD/);
});

test('matches that are all in an earlier currency are totalled in it', async () => {
  const server = createTestServer();
  server.addTransaction(server.admin);
  server.state.settings.currency = 'EUR';
  await renderList(server);

  searchFor('rent');

  expect(await findTotals()).toHaveTextContent(/Net−\$45\.50/);
});

test('an offline search matches the cached rows and shows a notice', async () => {
  const server = createTestServer();
  server.addTransaction(server.admin, {description: 'Hall'});
  server.addTransaction(server.admin, {description: 'Mia', type: 'income'});
  const {platform} = await renderList(server);
  await screen.findByTestId('transaction-list');
  act(() => platform.connectivityMonitor.setOnline(false));

  searchFor('rent');

  await screen.findByText('Only entries on this phone');
  const list = within(screen.getByTestId('transaction-list'));
  expect(list.getByText('Hall')).toBeOnTheScreen();
  expect(list.queryByText('Mia')).toBeNull();
});
