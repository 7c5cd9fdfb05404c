import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderSignedInApp, restartApp} from '../../../dev/testing/renderApp';

const CURRENCY_NOTICE = 'The school’s currency is now JPY';

const getButton = (name: string) => screen.getByRole('button', {name});

function typeAmount(text: string) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
}

async function openForm(amountText: string) {
  const app = await renderSignedInApp('staff');
  fireEvent.press(getButton('Add entry'));
  fireEvent(await screen.findByLabelText('Amount'), 'focus');
  typeAmount(amountText);
  fireEvent.press(screen.getByRole('radio', {name: 'Rent'}));
  return app;
}

test('a pasted amount in another currency names both and cannot be saved', async () => {
  await openForm('€45.50');

  expect(
    await screen.findByText('Enter the amount in USD, not “€”.'),
  ).toBeOnTheScreen();
  expect(getButton('Submit')).toBeDisabled();
});

test('a pasted currency symbol replaces the form’s own', async () => {
  await openForm('45.50');
  expect(await screen.findByText('$')).toBeOnTheScreen();

  typeAmount('$45.50');

  await waitFor(() => expect(screen.queryByText('$')).not.toBeOnTheScreen());
});

test('the form shows how it read a grouped amount', async () => {
  await openForm('1,250');

  expect(await screen.findByText('Read as $1,250.00')).toBeOnTheScreen();
});

test('a lone 0 is an error only after the input loses focus', async () => {
  await openForm('0');
  expect(screen.queryByText(/more than zero/)).not.toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Amount'), 'blur');

  expect(await screen.findByText(/more than zero/)).toBeOnTheScreen();
});

describe('after the school changes its currency', () => {
  async function changeCurrencyWhileOpen(amountText: string) {
    const {server, platform} = await openForm(amountText);
    act(() => platform.connectivityMonitor.setOnline(false));
    server.requestAs(server.admin, 'PATCH', '/settings', {currency: 'JPY'});
    act(() => platform.connectivityMonitor.setOnline(true));
    await screen.findByText('¥');
    return server;
  }

  test('an open form keeps its amount and cannot be saved unconfirmed', async () => {
    await changeCurrencyWhileOpen('31');

    expect(screen.getByText(CURRENCY_NOTICE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('31');
    expect(getButton('Submit')).toBeDisabled();
  });

  test('the next keystroke is not a confirmation', async () => {
    await changeCurrencyWhileOpen('3');

    typeAmount('31');

    expect(await screen.findByText(CURRENCY_NOTICE)).toBeOnTheScreen();
  });

  test('an amount typed afterwards needs no confirmation', async () => {
    await changeCurrencyWhileOpen('');

    typeAmount('4500');

    await waitFor(() => expect(getButton('Submit')).toBeEnabled());
  });

  test('a confirmed amount is saved in the new currency', async () => {
    const server = await changeCurrencyWhileOpen('31');

    fireEvent.press(getButton('This amount is in JPY'));
    fireEvent.press(getButton('Submit'));

    await waitFor(() =>
      expect(server.listTransactions()).toMatchObject([
        {amount_minor: 31, currency: 'JPY'},
      ]),
    );
  });

  test('a restored form names the currency of its amount', async () => {
    const {server, platform} = await openForm('31');
    await screen.findByDisplayValue('31');
    server.requestAs(server.admin, 'PATCH', '/settings', {currency: 'JPY'});

    restartApp(platform);

    expect(
      await screen.findByText(/^You entered this amount in USD/),
    ).toBeOnTheScreen();
    expect(getButton('Submit')).toBeDisabled();
  });
});

test('a queued entry is not rescaled after its currency loses its decimals', async () => {
  const {server, platform} = await openForm('31');
  act(() => platform.connectivityMonitor.setOnline(false));
  fireEvent.press(getButton('Submit'));
  await waitFor(() =>
    expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen(),
  );

  server.state.settings.currency_exponent = 0;
  act(() => platform.connectivityMonitor.setOnline(true));

  expect(await screen.findAllByText(/needs attention/i)).not.toHaveLength(0);
  expect(server.listTransactions()).toEqual([]);
});
