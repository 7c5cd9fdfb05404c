import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderSignedInApp} from '../../dev/testing/renderApp';

it('a hidden screen refetches when it is shown, and not before', async () => {
  const {server, platform} = await renderSignedInApp('admin');
  const countReportRequests = () =>
    platform.network.listRequests('GET /reports').length;
  fireEvent.press(screen.getByLabelText('Reports'));
  await waitFor(() => expect(countReportRequests()).toBe(1));
  fireEvent.press(screen.getByLabelText('Dashboard'));

  server.addTransaction(server.staff);
  act(() =>
    platform.webSockets[0]?.deliverMessage({
      type: 'changed',
      topics: ['transactions'],
      records: [],
    }),
  );
  await screen.findByLabelText(/^Approvals\D+1/);
  expect(countReportRequests()).toBe(1);

  fireEvent.press(screen.getByLabelText('Reports'));
  await waitFor(() => expect(countReportRequests()).toBe(2));
});
