import {fireEvent, screen} from '@testing-library/react-native';
import {pressControl} from '../../../dev/testing/controls';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';
import {buildStudent} from '../../../dev/testing/students';
import type {CreateStudentRequest, Student} from '../../types/api.generated';

/** Also stubs `POST /students`, which the in-memory server lacks. */
async function openStudentForm() {
  const server = createTestServer();
  const studentsByClientId = new Map<string, Student>();
  const handleOtherRequest = server.handleRequest.bind(server);
  jest.spyOn(server, 'handleRequest').mockImplementation(request => {
    if (request.method !== 'POST' || request.path !== '/students') {
      return handleOtherRequest(request);
    }
    const {client_id, name} = JSON.parse(
      request.json ?? '',
    ) as CreateStudentRequest;
    const existingStudent = studentsByClientId.get(client_id);
    const student = existingStudent ?? buildStudent(name, 0);
    studentsByClientId.set(client_id, student);
    return {
      status: existingStudent ? 200 : 201,
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(student),
    };
  });
  const {platform} = await renderSignedInApp('admin', server);
  fireEvent.press(screen.getByText('Settings'));
  fireEvent.press(await screen.findByText('Students'));
  await pressControl('Add student');
  const listSavedNames = () =>
    [...studentsByClientId.values()].map(({name}) => name);
  return {network: platform.network, listSavedNames};
}

async function saveName(name: string, buttonLabel = 'Save') {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressControl(buttonLabel);
}

test('an edited retry after a lost response reports the saved attempt', async () => {
  const {network, listSavedNames} = await openStudentForm();
  network.failNextRequest('lose_response', 'POST /students');
  await saveName('Ada Clark');
  await screen.findByText(/Check your network/);

  await saveName('Ada Clarke');

  expect(
    await screen.findByText(/Your earlier attempt was already saved/),
  ).toBeOnTheScreen();
  expect(listSavedNames()).toEqual(['Ada Clark']);
});

test('Save and add another creates a second student', async () => {
  const {listSavedNames} = await openStudentForm();
  await saveName('Ada Clarke', 'Save and add another');
  await screen.findAllByText(/Ada Clarke/);

  await saveName('Ben Clarke', 'Save and add another');

  await screen.findAllByText(/Ben Clarke/);
  expect(listSavedNames()).toEqual(['Ada Clarke', 'Ben Clarke']);
});
