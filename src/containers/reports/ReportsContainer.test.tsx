import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

beforeEach(() => {
  jest.useFakeTimers({
    now: Date.parse('2027-01-09T12:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});

async function renderReports(server = createTestServer()) {
  const app = await renderSignedInApp('admin', server);
  fireEvent.press(screen.getByLabelText('Reports'));
  await screen.findByTestId('report-net');
  return app;
}

test('an empty period shows zero totals and the empty state', async () => {
  await renderReports();

  expect(screen.getByLabelText('Net $0.00')).toBeOnTheScreen();
  expect(
    screen.getByText('No approved entries in this period'),
  ).toBeOnTheScreen();
});

test('each total shows its change from the previous period', async () => {
  const server = createTestServer();
  server.addTransaction(server.admin, {
    date: '2026-12-01',
    amount_minor: 1000,
  });
  server.addTransaction(server.admin, {
    date: '2027-01-01',
    amount_minor: 2500,
  });

  await renderReports(server);

  expect(screen.getByLabelText('Expense $25.00, Up $15.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net −$25.00, Down $15.00')).toBeOnTheScreen();
});

test("a period's totals are hidden while another period loads", async () => {
  const {platform} = await renderReports();
  const heldResponse = platform.network.holdNextResponse('GET /reports');

  fireEvent.press(screen.getByLabelText('Previous month'));
  await act(() => heldResponse.handled);

  expect(screen.queryByTestId('report-net')).toBeNull();
  heldResponse.release();
  expect(await screen.findByTestId('report-net')).toBeOnTheScreen();
});

test('a partly closed period shows the closing date', async () => {
  const server = createTestServer();
  server.state.settings.closed_through_date = '2027-01-01';

  await renderReports(server);

  expect(screen.getByText(/^Closed through \w+ 1$/)).toBeOnTheScreen();
});

test('"Needs connection" replaces the totals until the phone reconnects', async () => {
  const {platform} = await renderReports();

  act(() => platform.connectivityMonitor.setOnline(false));
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.queryByTestId('report-net')).toBeNull();

  act(() => platform.connectivityMonitor.setOnline(true));
  expect(await screen.findByTestId('report-net')).toBeOnTheScreen();
});

test("the first month's totals have no comparison", async () => {
  const server = createTestServer();
  server.addTransaction(server.admin);

  await renderReports(server);

  expect(screen.getByLabelText('Expense $45.50')).toBeOnTheScreen();
  expect(screen.queryByText(/compared with/i)).toBeNull();
});

test('a month with only an earlier currency opens in that currency', async () => {
  const server = createTestServer();
  server.addTransaction(server.admin);
  server.state.settings.currency = 'EUR';

  await renderReports(server);

  expect(screen.getByTestId('report-expense')).toHaveTextContent('$45.50');
});

test('an unfinished month is compared with the same days of the month before', async () => {
  const server = createTestServer();
  for (const date of ['2026-12-09', '2026-12-10', '2027-01-02']) {
    server.addTransaction(server.admin, {date});
  }

  await renderReports(server);

  expect(screen.getByLabelText('Expense $45.50, No change')).toBeOnTheScreen();
  expect(
    screen.getByText('So far, compared with Dec 1 – Dec 9, 2026'),
  ).toBeOnTheScreen();
});

test('a new period is announced to screen readers', async () => {
  await renderReports();

  fireEvent.press(screen.getByLabelText('Previous month'));
  await screen.findByTestId('report-net');

  expect(
    jest.mocked(AccessibilityInfo).announceForAccessibility,
  ).toHaveBeenLastCalledWith('December 2026');
});

test('the Year report covers the fiscal year', async () => {
  const server = createTestServer();
  server.state.settings.fiscal_year_start_month = 9;
  for (const date of ['2026-08-31', '2026-09-01', '2027-01-02']) {
    server.addTransaction(server.admin, {date, amount_minor: 1000});
  }
  await renderReports(server);

  fireEvent.press(screen.getByText('Year'));

  expect(await screen.findByLabelText(/^Expense \$20.00/)).toBeOnTheScreen();
  expect(screen.getByTestId('report-period')).toHaveTextContent('2026–27');
});
