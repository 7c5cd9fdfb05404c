import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {pressButton} from '../../../dev/testing/controls';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';
import {
  openOnlyTransaction,
  pressRow,
} from '../../../dev/testing/transactionDetail';

async function typeReviewNote(note: string) {
  const server = createTestServer();
  server.addTransaction(server.staff);
  const app = await openOnlyTransaction('admin', server);
  await pressButton('Reject');
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), note);
  return app;
}

test('the form of a rejected transaction shows the reviewer’s note', async () => {
  const server = createTestServer();
  const {id} = server.addTransaction(server.staff);
  server.requestAs(server.admin, 'POST', `/transactions/${id}/reject`, {
    note: 'Add the receipt',
  });
  await openOnlyTransaction('staff', server);
  await pressButton('Edit entry');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('45.50');
  expect(screen.getByText('Add the receipt')).toBeOnTheScreen();
});

test('staff submit a draft from its detail screen', async () => {
  const server = createTestServer();
  server.addTransaction(server.staff, {is_draft: true});
  await openOnlyTransaction('staff', server);
  await pressButton('Submit');

  expect(await screen.findByText('Submitted by Sam Staff')).toBeOnTheScreen();
});

test('an admin can delete the draft of a deactivated user', async () => {
  const server = createTestServer();
  server.addTransaction(server.staff, {is_draft: true});
  server.requestAs(server.admin, 'PATCH', `/users/${server.staff.id}`, {
    active: false,
  });
  await openOnlyTransaction('admin', server);
  await pressButton('More actions');

  expect(await screen.findByText('Delete')).toBeOnTheScreen();
});

test('a transaction that the server no longer returns is reported as not found', async () => {
  const server = createTestServer();
  server.addTransaction(server.staff);
  const {platform} = await renderSignedInApp('staff', server);
  platform.network.failNextRequest(
    {errorCode: 'not_found'},
    'GET /transactions/{id}',
  );
  await pressRow(0);

  expect(await screen.findByText('This entry is gone')).toBeOnTheScreen();
});

test('a failed review is reported and keeps the note', async () => {
  const {platform} = await typeReviewNote('Wrong amount');
  platform.network.failNextRequest(
    {errorCode: 'internal_error'},
    'POST /transactions/{id}/reject',
  );
  await pressButton('Reject');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Wrong amount')).toBeOnTheScreen();
});

test('the review sheet ignores a dismissal while its request runs', async () => {
  const {platform} = await typeReviewNote('Wrong amount');
  const response = platform.network.holdNextResponse(
    'POST /transactions/{id}/reject',
  );
  await pressButton('Reject');
  await screen.findByRole('button', {name: 'Cancel', disabled: true});
  await pressButton('Dismiss');

  expect(screen.getByDisplayValue('Wrong amount')).toBeOnTheScreen();
  response.release();
  await screen.findByText('Rejected by Ada Admin');
});

test('cancelling a review requires confirmation before discarding its note', async () => {
  await typeReviewNote('Wrong amount');
  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Wrong amount')).toBeOnTheScreen();
});

test('the history of a resubmission says what changed', async () => {
  const server = createTestServer();
  const {id} = server.addTransaction(server.staff, {amount_minor: 3550});
  server.requestAs(server.admin, 'POST', `/transactions/${id}/reject`);
  await openOnlyTransaction('staff', server);
  await pressButton('Edit entry');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '355');
  await pressButton('Submit');

  await screen.findByText('Submitted again by Sam Staff');
  expect(screen.getByText('Amount: $35.50 → $355.00')).toBeOnTheScreen();
});

test('a full server disk is named as the reason for a delay', async () => {
  const server = createTestServer();
  server.addTransaction(server.staff, {is_draft: true});
  const {platform} = await openOnlyTransaction('staff', server);
  const {attachmentPicker, network} = platform;
  attachmentPicker.results.camera = {
    status: 'picked',
    files: [attachmentPicker.createPickedFile()],
  };
  network.selectFault = ({file}) => file && {errorCode: 'storage_unavailable'};
  await pressButton('Edit');
  await pressButton('Camera');
  await screen.findByRole('button', {name: 'Receipt 1'});
  await pressButton('Submit');

  expect(await screen.findByText(/can’t store receipts/)).toBeOnTheScreen();
  expect(screen.queryByText(/when you’re connected/)).toBeNull();
});

test('a new status is announced to screen readers', async () => {
  const {announceForAccessibility} = jest.mocked(AccessibilityInfo);
  announceForAccessibility.mockClear();
  await typeReviewNote('Wrong amount');

  await pressButton('Reject');
  await screen.findByText('Rejected by Ada Admin');

  expect(announceForAccessibility).toHaveBeenCalledWith('Rejected');
});

test("deleting another user's transaction succeeds when retried after a lost response", async () => {
  const server = createTestServer();
  const {id} = server.addTransaction(server.staff);
  server.requestAs(server.admin, 'POST', `/transactions/${id}/approve`);
  const {platform} = await openOnlyTransaction('admin', server);
  platform.network.failNextRequest(
    'lose_response',
    'DELETE /transactions/{id}',
  );
  await pressButton('More actions');
  fireEvent.press(await screen.findByText('Delete'));
  await pressButton('Delete');
  await screen.findByText(/Check your network/);

  await pressButton('Delete');

  expect(await screen.findByText('Entry deleted')).toBeOnTheScreen();
});
