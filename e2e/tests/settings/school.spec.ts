import {getButton, getScreenText, getTab} from '../../pages/app';
import {
  getPickerField,
  getPickerSearchField,
  pickOption,
} from '../../pages/school';
import {
  completeSheet,
  getField,
  getRow,
  goBack,
  openSettingsRow,
} from '../../pages/settings';
import {signIn, submitSignInForm} from '../../pages/signIn';
import {expect, test} from '../../support/fixtures';

test.use({timezoneId: 'Asia/Tokyo'});

test('the first admin sets up the school, starting from the device’s time zone', async ({
  page,
  server,
}) => {
  const owner = await server.addUser('Aiko Sato', 'admin');
  await page.goto('/');
  await submitSignInForm(page, owner);

  await getField(page, 'School name').fill('Sakura Strings');
  await pickOption(page, 'Currency', 'Japanese yen');
  await getButton(page, 'Open the books').click();

  await expect(getTab(page, 'Dashboard')).toBeVisible();
  await expect(page.getByTestId('month-income')).toContainText('¥0');
  expect(await owner.get('/settings')).toMatchObject({
    school_name: 'Sakura Strings',
    currency: 'JPY',
    time_zone: 'Asia/Tokyo',
    setup_completed: true,
  });
});

test.describe('on a phone that reports an alias', () => {
  test.use({timezoneId: 'Asia/Calcutta'});

  test('set-up prefills the time zone, and a search by country shows its time', async ({
    page,
    server,
  }) => {
    const owner = await server.addUser('Asha Rao', 'admin');
    await page.clock.setSystemTime('2025-03-31T12:00:00Z');
    await page.goto('/');
    await submitSignInForm(page, owner);

    await expect(getPickerField(page, 'Time zone')).toContainText(
      'Kolkata (India)',
    );
    await getPickerField(page, 'Time zone').click();
    await getPickerSearchField(page).fill('India');

    await expect(page.getByRole('radio', {checked: true})).toContainText(
      /India · 5:3\d\sPM/,
    );
  });
});

test.describe('after set-up', () => {
  test.beforeEach(async ({page, admin}) => {
    await signIn(page, admin);
    await openSettingsRow(page, 'Name and currency');
    await pickOption(page, 'Currency', 'Euro');
  });

  test('a new currency is explained before it is saved', async ({page}) => {
    await expect(
      getScreenText(page, /^Nothing in USD is converted. New entries use EUR/),
    ).toBeVisible();
  });

  test('the choices of both pickers are saved', async ({page, admin}) => {
    await pickOption(page, 'Time zone', 'Lisbon');
    await getButton(page, 'Save').click();

    await expect(getRow(page, 'Name and currency')).toContainText('EUR');
    expect(await admin.get('/settings')).toMatchObject({
      currency: 'EUR',
      time_zone: 'Europe/Lisbon',
    });
  });

  test('leaving asks before discarding a picked currency', async ({page}) => {
    await goBack(page);
    await completeSheet(page, 'Keep editing');

    await expect(getPickerField(page, 'Currency')).toContainText('Euro (EUR)');
  });
});
