import {fireEvent, screen} from '@testing-library/react-native';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {expectLoggedError} from '../../../dev/testing/loggedErrors';
import {renderSignedInApp, restartApp} from '../../../dev/testing/renderApp';
import type {Role} from '../../types/api.generated';

const getButton = (name: string | RegExp) => screen.getByRole('button', {name});
const getChoice = (name: string) => screen.getByRole('radio', {name});

async function openForm(role: Role = 'staff', server = createTestServer()) {
  const app = await renderSignedInApp(role, server);
  fireEvent.press(getButton('Add entry'));
  fireEvent.changeText(await screen.findByLabelText('Amount'), '45');
  return app;
}

async function openFormInClosedPeriod(role: Role) {
  const server = createTestServer();
  server.state.settings.closed_through_date = '2020-03-31';
  await openForm(role, server);
  fireEvent.press(getButton(/^Date/));
  fireEvent(screen.getByTestId('date-picker'), 'select', '2020-03-15');
}

test('submitting without a category shows a validation error', async () => {
  const {server} = await openForm();
  fireEvent.press(getButton('Submit'));

  expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
  expect(server.listTransactions()).toEqual([]);
});

async function openFormAfterCardIncome() {
  const {platform} = await openForm();
  for (const name of ['Income', 'Student Fee', 'Card']) {
    fireEvent.press(getChoice(name));
  }
  fireEvent.press(getButton('Submit'));
  await screen.findByText('History');
  restartApp(platform);
  fireEvent.press(await screen.findByRole('button', {name: 'Add entry'}));
  await screen.findByLabelText('Amount');
}

test('a new form preselects the last type and payment method', async () => {
  await openFormAfterCardIncome();

  expect(getChoice('Income')).toBeChecked();
  expect(getChoice('Card')).toBeChecked();
});

test('each type preselects its own payment method', async () => {
  await openFormAfterCardIncome();

  fireEvent.press(getChoice('Expense'));
  expect(await screen.findByRole('radio', {name: 'Cash'})).toBeChecked();
  fireEvent.press(getChoice('Income'));
  expect(await screen.findByRole('radio', {name: 'Card'})).toBeChecked();
});

test('a change of type keeps a payment method that the user chose', async () => {
  await openFormAfterCardIncome();

  fireEvent.press(getChoice('Card'));
  fireEvent.press(getChoice('Expense'));

  expect(await screen.findByRole('radio', {name: 'Card'})).toBeChecked();
});

test('a save that cannot be written to disk is reported and keeps the input', async () => {
  const {platform} = await openForm();
  fireEvent.press(getChoice('Rent'));
  platform.keyValueStore.isDiskFull = true;
  fireEvent.press(getButton('Submit'));

  expect(await screen.findByText(/Check its free space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45');
  expectLoggedError('No space left');
  // The cache's write timer can outlive this test.
  platform.keyValueStore.isDiskFull = false;
});

test('a TypeError during a save is logged and not reported as a full disk', async () => {
  const {platform} = await openForm();
  fireEvent.press(getChoice('Rent'));
  jest
    .spyOn(platform.keyValueStore, 'getItem')
    .mockRejectedValueOnce(new TypeError('Simulated bug'));
  fireEvent.press(getButton('Submit'));

  expect(
    await screen.findByText(/Something went wrong in the app/),
  ).toBeOnTheScreen();
  expectLoggedError('TypeError: Simulated bug');
});

test('staff can submit into a closed period after a warning', async () => {
  await openFormInClosedPeriod('staff');

  expect(
    await screen.findByText('Books closed through Mar 31, 2020'),
  ).toBeOnTheScreen();
  expect(getButton('Submit')).toBeEnabled();
});

test('an admin can save only a draft into a closed period', async () => {
  await openFormInClosedPeriod('admin');

  expect(await screen.findByRole('button', {name: 'Save'})).toBeDisabled();
  expect(getButton('Save draft')).toBeEnabled();
});

test('an oversized file shows a size error, and the other picked file is added', async () => {
  const {
    platform: {attachmentPicker},
  } = await openForm();
  attachmentPicker.results.photo_library = {
    status: 'picked',
    files: [
      {...attachmentPicker.createPickedFile(), bytes: 11_000_000},
      attachmentPicker.createPickedFile(),
    ],
  };
  fireEvent.press(getButton('Photos'));

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(screen.getByText('Receipts · 1 of 5')).toBeOnTheScreen();
});

test('saving is disabled until the picker has delivered its files', async () => {
  const {platform} = await openForm();
  platform.attachmentPicker.pickFiles = () => new Promise(() => undefined);
  fireEvent.press(getButton('Photos'));

  expect(await screen.findByRole('button', {name: 'Submit'})).toBeDisabled();
  expect(getButton('Save draft')).toBeDisabled();
});

test('the fifth attachment removes the picker buttons', async () => {
  const {
    platform: {attachmentPicker},
  } = await openForm();
  attachmentPicker.results.photo_library = {
    status: 'picked',
    files: Array.from({length: 5}, () => attachmentPicker.createPickedFile()),
  };
  fireEvent.press(getButton('Photos'));

  expect(await screen.findByText('Receipts · 5 of 5')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Camera')).not.toBeOnTheScreen();
});

test('a screen reader action on + lists the frequent transactions', async () => {
  await renderSignedInApp('staff');
  fireEvent(getButton('Add entry'), 'accessibilityAction', {
    nativeEvent: {actionName: 'showTemplates'},
  });

  expect(await screen.findByText('Frequent entries')).toBeOnTheScreen();
});
