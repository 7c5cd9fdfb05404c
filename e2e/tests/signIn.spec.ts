import {extractCode} from '../../dev/support/smtpSink';
import {getButton, getScreenText, getTab} from '../pages/app';
import {getField} from '../pages/settings';
import {signIn, submitSignInForm} from '../pages/signIn';
import {expect, test} from '../support/fixtures';
import {setOffline} from '../support/network';

test('a new staff member sees zero totals and the empty message', async ({
  page,
  staff,
}) => {
  await signIn(page, staff);

  await expect(
    getScreenText(page, 'No entries yet — tap + to add one'),
  ).toBeVisible();
  await expect(
    page.getByTestId('month-summary').getByText('$0.00'),
  ).toHaveCount(3);
});

test('an incorrect password shows an error', async ({page, staff}) => {
  await page.goto('/');

  await submitSignInForm(page, {
    email: staff.email,
    password: 'an incorrect password',
  });

  await expect(page.getByRole('alert')).toContainText(
    'That email and password don’t match.',
  );
});

test('an email typed with capitals and a trailing space signs in', async ({
  page,
  staff,
}) => {
  await page.goto('/');

  await submitSignInForm(page, {
    email: `${staff.email.toUpperCase()} `,
    password: staff.password,
  });

  await expect(getTab(page, 'Dashboard')).toBeVisible();
});

test('with Remember me the app restarts signed in while offline', async ({
  page,
  staff,
}) => {
  await signIn(page, staff, {rememberMe: true});
  await setOffline(page, true);

  await page.reload();

  await expect(getButton(page, 'Add entry')).toBeVisible();
});

test('without Remember me a restart returns to Sign-in', async ({
  page,
  staff,
}) => {
  await signIn(page, staff, {rememberMe: false});

  await page.reload();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a mailed code resets the password and signs in', async ({
  page,
  staff,
  server,
}) => {
  await page.goto('/');
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'Email').fill(staff.email);
  await getButton(page, 'Send code').click();
  const code = extractCode(await server.smtpSink.waitForMessage(staff.email));

  await getField(page, 'Code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await getField(page, 'New password').fill('a replacement password');
  await getButton(page, 'Set password and sign in').click();

  await expect(getTab(page, 'Dashboard')).toBeVisible();
});

test('the privacy policy opens from Sign-in and names the school', async ({
  page,
  admin,
}) => {
  await admin.updateSettings({school_name: 'Allegro & Sons'});
  await page.goto('/');

  await getButton(page, 'Privacy policy').click();

  await expect(page.frameLocator('iframe').locator('body')).toContainText(
    'Allegro & Sons',
  );
});
