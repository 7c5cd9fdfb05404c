import type {Page, Route} from '@playwright/test';
import {getButton, openTab} from '../../pages/app';
import {signIn} from '../../pages/signIn';
import {
  expectListRows,
  getSearchField,
  selectFilter,
} from '../../pages/transactionList';
import {expect, test} from '../../support/fixtures';

function isSearchUrl(url: string, query: string): boolean {
  return new URL(url).searchParams.get('q') === query;
}

async function submitSearch(page: Page, query: string) {
  await Promise.all([
    page.waitForResponse(response => isSearchUrl(response.url(), query)),
    getSearchField(page).fill(query),
  ]);
}

test.beforeEach(async ({page, staff}) => {
  await staff.createTransaction({
    description: 'Étude books',
    amount_minor: 4550,
  });
  await staff.createTransaction({description: '10% off', amount_minor: 700});
  await staff.createTransaction({description: '100 picks', amount_minor: 800});
  await signIn(page, staff);
  await openTab(page, 'Transactions');
});

for (const {title, queries, expectedRow} of [
  {
    title: 'search ignores case and accents',
    queries: ['étude', 'ÉTUDE', 'etude'],
    expectedRow: 'Étude books',
  },
  {
    title: 'search treats a percent sign as text',
    queries: ['%'],
    expectedRow: '10% off',
  },
  {
    title: 'search finds an amount with either decimal separator',
    queries: ['45.5', '45.50', '45,50'],
    expectedRow: 'Étude books',
  },
  {
    title: 'search finds a transaction by its number',
    queries: ['#3'],
    expectedRow: '100 picks',
  },
]) {
  test(title, async ({page}) => {
    for (const query of queries) {
      await submitSearch(page, query);
      await expectListRows(page, [expectedRow]);
      await getButton(page, 'Clear search').click();
    }
  });
}

test('a late search response never replaces a newer one', async ({page}) => {
  const heldRoute = new Promise<Route>(resolve => {
    void page.route(url => isSearchUrl(url.href, 'books'), resolve);
  });
  await getSearchField(page).fill('books');
  const lateRoute = await heldRoute;
  await submitSearch(page, 'picks');
  await expectListRows(page, ['100 picks']);

  await lateRoute.continue();
  await (await lateRoute.request().response())?.finished();
  await page.evaluate(
    () => new Promise(resolve => requestIdleCallback(resolve)),
  );

  await expectListRows(page, ['100 picks']);
});

test('"Clear filters" removes both the search and the chips', async ({
  page,
}) => {
  await selectFilter(page, 'Type', 'Income');
  await submitSearch(page, 'books');

  await getButton(page, 'Clear filters').click();

  await expectListRows(page, ['Étude books', '10% off', '100 picks']);
  await expect(getSearchField(page)).toHaveValue('');
});
