import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';
import {getDeviceToday} from '../../domain/dates';
import {shiftPeriod} from '../../domain/periods';

const getMonthStart = (offset: number) =>
  shiftPeriod('month', getDeviceToday(), offset);

async function renderReports(server = createTestServer()) {
  const app = await renderSignedInApp('admin', server);
  fireEvent.press(screen.getByLabelText('Reports'));
  await screen.findByTestId('report-net');
  return app;
}

test('an empty period shows zero totals and the empty state', async () => {
  await renderReports();

  expect(screen.getByLabelText('Net $0.00, No change')).toBeOnTheScreen();
  expect(
    screen.getByText('No approved entries in this period'),
  ).toBeOnTheScreen();
});

test('each total shows its change from the previous period', async () => {
  const server = createTestServer();
  server.addTransaction(server.admin, {
    date: getMonthStart(-1),
    amount_minor: 1000,
  });
  server.addTransaction(server.admin, {
    date: getMonthStart(0),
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
  server.state.settings.closed_through_date = getMonthStart(0);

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
