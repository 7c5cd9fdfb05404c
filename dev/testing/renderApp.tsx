import {fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';
import {TouchGuardDurationContext} from '../../src/components/common/TouchGuard';
import type {Role, User} from '../../src/types/api.generated';
import {createTestPlatform, type TestPlatform} from './createTestPlatform';
import {createTestServer, TEST_PASSWORD} from './createTestServer';

/** By default a control takes touches at once, because a test presses it as soon as it appears. */
export function renderApp(platform: TestPlatform, touchGuardDurationMs = 0) {
  render(
    <TouchGuardDurationContext value={touchGuardDurationMs}>
      <App platform={platform} />
    </TouchGuardDurationContext>,
  );
}

export function restartApp(platform: TestPlatform) {
  screen.unmount();
  renderApp(platform);
}

/** Submits the sign-in form with Remember me on. */
export async function submitSignInForm({email}: User) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));
}

/** Resolves when the Dashboard is shown. */
export async function signIn(user: User) {
  await submitSignInForm(user);
  await screen.findByRole('button', {name: 'Add entry'});
}

/** Pass `server` to start from data that the test has added. */
export async function renderSignedInApp(
  role: Role,
  server = createTestServer(),
) {
  const platform = createTestPlatform(server);
  renderApp(platform);
  await signIn(server[role]);
  return {server, platform};
}
