import {SUPPORT_EMAIL} from '../../../dev/support/serverProcess';
import {getButton, getScreenText} from '../../pages/app';
import {
  completeSheet,
  getField,
  getRow,
  goBack,
  openProfile,
  openSettingsRow,
} from '../../pages/settings';
import {signIn, submitSignInForm} from '../../pages/signIn';
import {expect, test} from '../../support/fixtures';
import {setOffline} from '../../support/network';

test('a confirmed deletion request is open and signs the user out', async ({
  page,
  admin,
  staff,
}) => {
  await signIn(page, staff);

  await openSettingsRow(page, 'Request account deletion');
  await completeSheet(page, 'Request deletion');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(
    getScreenText(page, /^Your deletion request was sent/),
  ).toBeVisible();
  expect(await admin.get('/deletion-requests')).toMatchObject([
    {user_id: staff.user.id, state: 'open'},
  ]);
});

test('a user cancels their open deletion request', async ({
  page,
  admin,
  staff,
}) => {
  await staff.post('/deletion-requests');
  await page.goto('/');
  await submitSignInForm(page, staff);

  await completeSheet(page, 'Continue with deletion');
  await openSettingsRow(page, 'Cancel deletion request');
  await completeSheet(page, 'Keep my account');

  await expect(getRow(page, 'Request account deletion')).toBeVisible();
  expect(await admin.get('/deletion-requests')).toEqual([]);
});

test('a saved name appears on the profile card', async ({page, staff}) => {
  await signIn(page, staff);

  await openProfile(page);
  await getField(page, 'Name').fill('  Priya  Nair-Østby ');
  await getButton(page, 'Save').click();

  await expect(getScreenText(page, 'Priya Nair-Østby · Staff')).toBeVisible();
});

test.describe('support form', () => {
  const MESSAGE = 'The receipt for “Flûte” is upside down.';

  test.beforeEach(async ({page, staff}) => {
    await signIn(page, staff);
    await openSettingsRow(page, 'Contact support');
    await getField(page, 'Subject').fill('Rotated receipt');
    await getField(page, 'Message').fill(MESSAGE);
  });

  test('the message is mailed with its author as the reply address', async ({
    page,
    server,
    staff,
  }) => {
    await getButton(page, 'Send message').click();

    const mail = await server.smtpSink.waitForMessage(SUPPORT_EMAIL);
    expect(mail.text).toContain(MESSAGE);
    expect(mail.replyTo).toBe(staff.email);
  });

  test('leaving asks before discarding the message', async ({page}) => {
    await goBack(page);
    await completeSheet(page, 'Keep editing');

    await expect(getField(page, 'Message')).toHaveValue(MESSAGE);
  });

  test('losing the connection keeps the message', async ({page}) => {
    await setOffline(page, true);

    await expect(page.getByRole('alert')).toContainText('Needs connection');
    await expect(getField(page, 'Message')).toHaveValue(MESSAGE);
  });
});
