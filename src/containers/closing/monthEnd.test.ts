import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

beforeEach(() => {
  jest.useFakeTimers({
    now: Date.parse('2027-01-09T12:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});

/** Sets `closed_through_date` to each of `dates` in turn. */
function createServerWithClosings(...dates: string[]) {
  const server = createTestServer();
  for (const date of dates) {
    server.requestAs(server.admin, 'PATCH', '/settings', {
      closed_through_date: date,
    });
  }
  return server;
}

async function confirmClosing() {
  await screen.findByTestId('closing-totals');
  fireEvent.press(screen.getByText(/^Close through /));
  fireEvent.press(await screen.findByRole('button', {name: 'Close the books'}));
  await screen.findByText('Books closed');
}

test('the Dashboard leads from an ended month to its export', async () => {
  const {platform} = await renderSignedInApp(
    'admin',
    createServerWithClosings('2026-11-30'),
  );
  const downloadFile = jest
    .spyOn(platform.fileStore, 'downloadFile')
    .mockResolvedValue({status: 200, headers: new Headers()});

  fireEvent.press(await screen.findByText('December has ended'));
  await confirmClosing();
  fireEvent.press(screen.getByText('Export December 2026'));
  fireEvent.press(await screen.findByText('Export and share'));

  await waitFor(() => expect(screen.queryByText('Format')).toBeNull());
  expect(downloadFile.mock.lastCall?.[0].url).toContain(
    'from=2026-12-01&to=2026-12-31',
  );
});

test('staff are not offered the flow', async () => {
  await renderSignedInApp('staff', createServerWithClosings('2026-11-30'));

  fireEvent.press(screen.getByLabelText('Reports'));
  fireEvent.press(await screen.findByLabelText('Previous month'));
  await screen.findByTestId('report-net');

  expect(
    screen.queryByText('December has ended', {includeHiddenElements: true}),
  ).toBeNull();
});

test('Reports closes the finished month that it shows', async () => {
  const {server} = await renderSignedInApp('admin');
  fireEvent.press(screen.getByLabelText('Reports'));
  fireEvent.press(await screen.findByLabelText('Previous month'));
  fireEvent.press(screen.getByLabelText('Previous month'));

  fireEvent.press(await screen.findByText('November has ended'));
  await confirmClosing();

  expect(server.state.settings.closed_through_date).toBe('2026-11-30');
});

test("the period's pending, rejected and draft transactions are listed", async () => {
  const server = createServerWithClosings('2026-11-30');
  const date = '2026-12-14';
  server.addTransaction(server.staff, {date, description: 'Hall'});
  server.addTransaction(server.staff, {
    date,
    description: 'Tuning',
    is_draft: true,
  });
  const {id} = server.addTransaction(server.staff, {
    date,
    description: 'Reeds',
  });
  server.requestAs(server.admin, 'POST', `/transactions/${id}/reject`, {});
  server.addTransaction(server.staff, {
    date: '2027-01-01',
    description: 'Strings',
  });
  await renderSignedInApp('admin', server);

  fireEvent.press(await screen.findByText('December has ended'));

  await screen.findByText('3 entries aren’t in these totals');
  for (const description of ['Hall', 'Reeds', 'Tuning']) {
    expect(await screen.findByText(description)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Strings')).toBeNull();
});

test('Approvals offers to close again after a reopening', async () => {
  const server = createServerWithClosings('2027-01-05', '2026-12-13');
  await renderSignedInApp('admin', server);
  fireEvent.press(screen.getByLabelText(/^Approvals/));

  fireEvent.press(await screen.findByText('The books are reopened'));
  await confirmClosing();

  expect(server.state.settings.closed_through_date).toBe('2027-01-05');
});
