import {screen} from '@testing-library/react-native';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

test('a rejection is shown although its transaction is not among the recent ones', async () => {
  const server = createTestServer();
  const {id} = server.addTransaction(server.staff, {date: '2020-01-01'});
  server.requestAs(server.admin, 'POST', `/transactions/${id}/reject`, {});
  for (let index = 0; index < 10; index++) {
    server.addTransaction(server.staff);
  }

  await renderSignedInApp('staff', server);

  expect(await screen.findByText('1 rejected entry to fix')).toBeOnTheScreen();
});
