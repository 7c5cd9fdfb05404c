import {fireEvent, screen} from '@testing-library/react-native';
import {pressControl} from '../../../dev/testing/controls';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

async function saveField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressControl('Save');
}

async function openSettingsRow(title: string, server = createTestServer()) {
  const {platform} = await renderSignedInApp('admin', server);
  fireEvent.press(screen.getByText('Settings'));
  fireEvent.press(await screen.findByText(title));
  const otherAdmin = server.addTestUser('Dana Lee', 'admin');
  const patchAsOtherAdmin = (path: string, changes: object) =>
    server.requestAs(otherAdmin, 'PATCH', path, changes);
  return {server, network: platform.network, otherAdmin, patchAsOtherAdmin};
}

async function openEventsCategory() {
  const {server, network, patchAsOtherAdmin} =
    await openSettingsRow('Categories');
  const id = server.getCategoryId('Events');
  await pressControl('Edit Events');
  await screen.findByLabelText('Name');
  return {
    network,
    category: server.state.categories.find(row => row.id === id),
    renameAsOtherAdmin: (name: string) =>
      patchAsOtherAdmin(`/categories/${id}`, {name}),
  };
}

async function openStaleOrderForm() {
  const {server, otherAdmin} = await openSettingsRow('Payment methods');
  fireEvent.press(await screen.findByText('Reorder'));
  await screen.findByText('Save order');
  server.requestAs(otherAdmin, 'PUT', '/payment-methods/order', {
    payment_method_ids: server.state.paymentMethods.map(({id}) => id).reverse(),
  });
  return {getFirstMethodName: () => server.state.paymentMethods[0]?.name};
}

test("saving the School form keeps another admin's rename", async () => {
  const {server, patchAsOtherAdmin} =
    await openSettingsRow('Name and currency');
  await screen.findByLabelText('School name');
  patchAsOtherAdmin('/settings', {school_name: 'Lakeside'});

  await pressControl('Save');

  await screen.findByText('School settings saved');
  expect(server.state.settings.school_name).toBe('Lakeside');
});

test("changing a category's colour keeps another admin's rename", async () => {
  const {category, renameAsOtherAdmin} = await openEventsCategory();
  renameAsOtherAdmin('Concerts');

  await pressControl('Teal');
  await pressControl('Save');

  await screen.findByText('Category saved');
  expect(category).toMatchObject({name: 'Concerts', color: 'teal'});
});

test('a conflicting rename says who changed what, and keeps the input', async () => {
  const {renameAsOtherAdmin} = await openEventsCategory();
  renameAsOtherAdmin('Concerts');

  await saveField('Name', 'Recitals');

  await screen.findByText('Dana Lee has changed the name to “Concerts”');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Recitals');
});

test('saving again after a conflict replaces the other value', async () => {
  const {category, renameAsOtherAdmin} = await openEventsCategory();
  renameAsOtherAdmin('Concerts');
  await saveField('Name', 'Recitals');
  await screen.findByText(/^Dana Lee has changed/);

  await pressControl('Save');

  await screen.findByText('Category saved');
  expect(category?.name).toBe('Recitals');
});

test('restoring the old name after a lost response reveals the saved one', async () => {
  const {network} = await openEventsCategory();
  network.failNextRequest('lose_response', 'PATCH /categories/{id}');
  await saveField('Name', 'Recitals');
  await screen.findByText(/Check your network/);

  await saveField('Name', 'Events');

  expect(
    await screen.findByText('Ada Admin has changed the name to “Recitals”'),
  ).toBeOnTheScreen();
});

test.each([
  ['category', 'Categories', '/categories', 'Category saved'],
  [
    'payment method',
    'Payment methods',
    '/payment-methods',
    'Payment method saved',
  ],
])(
  'adding a %s succeeds when retried after a lost response',
  async (noun, rowTitle, path, expectedMessage) => {
    const {network} = await openSettingsRow(rowTitle);
    network.failNextRequest('lose_response', `POST ${path}`);
    await pressControl(`Add ${noun}`);
    await saveField('Name', 'Vouchers');
    await screen.findByText(/Check your network/);

    await pressControl('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('an admin reorders the payment methods', async () => {
  const {server} = await openSettingsRow('Payment methods');
  fireEvent.press(await screen.findByText('Reorder'));

  await pressControl('Move Card up');
  await pressControl('Save order');

  await screen.findByText('Order saved');
  expect(server.state.paymentMethods.map(({name}) => name)).toEqual([
    'Card',
    'Cash',
    'Bank transfer',
    'Mobile payment',
  ]);
});

test("a stale order does not replace another admin's", async () => {
  const {getFirstMethodName} = await openStaleOrderForm();

  await pressControl('Move Card up');
  await pressControl('Save order');

  await screen.findByText('Dana Lee has changed the order');
  expect(getFirstMethodName()).toBe('Mobile payment');
});

test("saving an unchanged order keeps another admin's", async () => {
  const {getFirstMethodName} = await openStaleOrderForm();

  await pressControl('Save order');

  await screen.findByText('Order saved');
  expect(getFirstMethodName()).toBe('Mobile payment');
});

test('each failure to restore a category is shown until it is dismissed', async () => {
  const server = createTestServer();
  const path = `/categories/${server.getCategoryId('Events')}`;
  server.requestAs(server.admin, 'PATCH', path, {archived: true});
  const {network} = await openSettingsRow('Categories', server);
  network.selectFault = ({method}) =>
    method === 'PATCH' ? 'lose_request' : undefined;
  await pressControl('Restore Events');
  await pressControl('OK');

  await pressControl('Restore Events');

  expect(await screen.findByLabelText('That didn’t work')).toHaveTextContent(
    /Needs connection/,
  );
});
