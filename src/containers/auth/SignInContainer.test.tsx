import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createTestPlatform} from '../../../dev/testing/createTestPlatform';
import {
  createTestServer,
  TEST_PASSWORD,
} from '../../../dev/testing/createTestServer';
import {renderApp} from '../../../dev/testing/renderApp';

async function fillSignInForm(email?: string) {
  const server = createTestServer();
  const platform = createTestPlatform(server);
  renderApp(platform);
  fireEvent.changeText(
    await screen.findByLabelText('Email'),
    email ?? server.staff.email,
  );
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
  return platform;
}

function pressSignIn() {
  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));
}

it('shows and announces the validation error of a malformed email', async () => {
  const expectedMessage = 'Enter an email like name@school.example.';
  await fillSignInForm('sam@school');

  pressSignIn();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(
    jest.mocked(AccessibilityInfo).announceForAccessibility.mock.lastCall,
  ).toEqual([expectedMessage]);
});

it('shows a network error for an offline sign-in', async () => {
  const platform = await fillSignInForm();
  platform.network.failNextRequest('lose_request', 'POST /auth/login');

  pressSignIn();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Needs connection/,
  );
});

it('starts one session for a double tap', async () => {
  const platform = await fillSignInForm();

  pressSignIn();
  pressSignIn();

  await screen.findByText('No entries yet — tap + to add one');
  expect(platform.network.listRequests('POST /auth/login')).toHaveLength(1);
});
