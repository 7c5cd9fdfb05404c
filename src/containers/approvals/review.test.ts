import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressControl} from '../../../dev/testing/controls';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

const NOTE_LABEL = 'Note (optional)';

async function renderQueue() {
  const server = createTestServer();
  const otherAdmin = server.addTestUser('Dana Lee', 'admin');
  const {id} = server.addTransaction(server.staff, {
    description: 'Hall',
    date: '2025-03-10',
  });
  const {platform} = await renderSignedInApp('admin', server);
  await pressControl('Approvals, 1 waiting');
  return {server, platform, network: platform.network, otherAdmin, id};
}

async function enterNote(note: string) {
  fireEvent.changeText(await screen.findByLabelText(NOTE_LABEL), note);
}

test.each([
  ['Approve', 'approve', 'Entry approved'],
  ['Reject', 'reject', 'Entry rejected'],
])(
  '%s succeeds when retried after a lost response',
  async (label, decision, expectedMessage) => {
    const {network} = await renderQueue();
    network.failNextRequest(
      'lose_response',
      `POST /transactions/{id}/${decision}`,
    );
    await pressControl(`${label}: Hall`);
    await pressControl(label);
    await screen.findByText(/Check your network/);

    await pressControl(label);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('a bulk review reports its result when retried with another note after a lost response', async () => {
  const {network} = await renderQueue();
  network.failNextRequest('lose_response', 'POST /approvals/review');
  fireEvent(await screen.findByLabelText(/^Hall, Rent/), 'longPress');
  await pressControl('Approve selected');
  await pressControl('Approve');
  await screen.findByText(/Check your network/);

  await enterNote('Thanks');
  await pressControl('Approve');

  expect(await screen.findByText('1 entry approved')).toBeOnTheScreen();
});

test('a review names the admin who reviewed first', async () => {
  const {server, otherAdmin, id} = await renderQueue();
  await pressControl('Approve: Hall');
  server.requestAs(otherAdmin, 'POST', `/transactions/${id}/reject`);

  await pressControl('Approve');

  expect(
    await screen.findByText('Dana Lee has already rejected this entry'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Approve')).toBeDisabled();
});

test.each([/^Reopen from/, /^Reject for a new date/])(
  'the note survives a closing of the books and %s',
  async label => {
    const {server, otherAdmin} = await renderQueue();
    await pressControl('Approve: Hall');
    await enterNote('Paid at the desk');
    server.requestAs(otherAdmin, 'PATCH', '/settings', {
      closed_through_date: '2025-03-31',
    });
    await pressControl('Approve');

    await pressControl(label);

    expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue(
      'Paid at the desk',
    );
  },
);

test('a reopening succeeds if its sheet unmounts before the response arrives', async () => {
  const {server, platform, network, otherAdmin} = await renderQueue();
  await pressControl('Approve: Hall');
  server.requestAs(otherAdmin, 'PATCH', '/settings', {
    closed_through_date: '2025-03-31',
  });
  await pressControl('Approve');
  const response = network.holdNextResponse('PATCH /settings');
  await pressControl(/^Reopen from/);
  await act(() => response.handled);
  act(() =>
    platform.webSockets[0]?.deliverMessage({
      type: 'changed',
      topics: ['settings'],
      records: [],
    }),
  );
  await screen.findByLabelText(NOTE_LABEL);

  act(response.release);

  expect(await screen.findByText(/books are open from/)).toBeOnTheScreen();
});
