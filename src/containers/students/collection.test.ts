import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import {pressButton, pressControl} from '../../../dev/testing/controls';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';
import {buildEnrollment, buildStudent} from '../../../dev/testing/students';
import type {Student} from '../../types/api.generated';

const BEN = buildStudent('Ben Clarke', 11_000);

async function openStudents(students: Student[], server = createTestServer()) {
  server.state.students = students;
  const app = await renderSignedInApp('staff', server);
  await pressControl(/^Fees to collect/);
  return app;
}

async function openFeeForm(otherStudents: Student[] = []) {
  const app = await openStudents([BEN, ...otherStudents]);
  await pressControl('Collect from Ben Clarke');
  await screen.findByLabelText('Remove Ben Clarke');
  return app;
}

async function shareText() {
  fireEvent.press(await screen.findByLabelText('Share'));
  await waitForElementToBeRemoved(() => screen.queryByLabelText('Share'));
}

test('a school without students has neither the tile nor the field', async () => {
  await renderSignedInApp('admin');
  expect(screen.queryByText('Fees to collect')).toBeNull();

  for (const label of ['Add entry', 'Income', 'Student Fee']) {
    await pressControl(label);
  }

  expect(screen.queryByText('Choose a student')).toBeNull();
});

test('each row states its payment status', async () => {
  await openStudents([
    buildStudent('Ada', 6000),
    buildStudent('Ben', 6000, {pending_minor: 6000}),
    buildStudent('Cy', 0),
    buildStudent('Di', -18_000),
  ]);

  for (const status of [
    'Owes $60.00',
    'Paid, waiting for approval',
    'Paid up',
    '$180.00 ahead',
  ]) {
    expect(await screen.findByText(`Piano · ${status}`)).toBeOnTheScreen();
  }
});

test.each(['Expense', 'Events'])(
  'choosing %s clears the students',
  async label => {
    await openFeeForm();

    await pressControl(label);

    await waitFor(() =>
      expect(screen.queryByLabelText('Remove Ben Clarke')).toBeNull(),
    );
  },
);

test('the picker tells two students with one name apart', async () => {
  const oboe = buildEnrollment({subject: 'Oboe', teacher_name: 'Tom Okafor'});
  await openFeeForm([
    buildStudent('Kim Park', null),
    buildStudent('Kim Park', null, {enrollments: [oboe]}),
  ]);

  await pressButton('Add a student');

  expect(await screen.findByText('Piano · Sam Staff')).toBeOnTheScreen();
  expect(screen.getByText('Oboe · Tom Okafor')).toBeOnTheScreen();
});

test("the typed share of another teacher's student is added to the amount", async () => {
  await openFeeForm([buildStudent('Ada Clarke', null)]);
  await pressButton('Add a student');
  fireEvent.press(await screen.findByText('Ada Clarke'));

  fireEvent.changeText(
    await screen.findByLabelText('Share of Ada Clarke'),
    '90',
  );

  await waitFor(() =>
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('200.00'),
  );
});

test("Collect first offers the user's own draft", async () => {
  const server = createTestServer();
  const draft = server.addTransaction(server.staff, {
    type: 'income',
    is_draft: true,
  });
  await openStudents(
    [{...BEN, unsubmitted_payment: {...draft, is_rejected: false}}],
    server,
  );

  await pressControl('Collect from Ben Clarke');
  await pressButton('Open that entry');

  expect(await screen.findByText('Income #1')).toBeOnTheScreen();
});

test('a shared receipt says that it is not yet approved', async () => {
  const {platform} = await openFeeForm();
  await pressControl('Submit');
  await screen.findByText('History');

  await pressControl('Share receipt');
  await shareText();

  expect(platform.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringMatching(
      /^Riverside Music School\nReceipt #1\nDate: .+\nFor: Ben Clarke\nAmount: \$110\.00\nPaid by: Cash\nReceived by: Sam Staff\nNot yet approved by the school\.$/,
    ),
  );
});

test('a reminder names the school, the student and the amount', async () => {
  const {platform} = await openStudents([BEN]);
  fireEvent.press(await screen.findByText('Ben Clarke'));

  await pressControl('Remind');
  await shareText();

  expect(platform.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringContaining(
      'Riverside Music School that $110.00 is due for Ben Clarke',
    ),
  );
});
