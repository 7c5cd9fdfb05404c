import {fireEvent, screen} from '@testing-library/react-native';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

test('the first set-up also asks for the account of an archived method', async () => {
  const server = createTestServer();
  server.state.paymentMethods = server.state.paymentMethods.map(method => ({
    ...method,
    archived: method.name === 'Card',
  }));
  await renderSignedInApp('admin', server);

  fireEvent.press(screen.getByText('Settings'));
  fireEvent.press(await screen.findByText('Balances'));

  expect(await screen.findByText('Card (archived)')).toBeOnTheScreen();
});
