import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import type {
  Transaction,
  TransactionPage,
} from '../../../src/types/api.generated';
import {getButton, getScreenText, openTab} from '../../pages/app';
import {signIn} from '../../pages/signIn';
import {
  getListRow,
  getListRows,
  getTransactionList,
  scrollToListEnd,
  scrollUntilVisible,
} from '../../pages/transactionList';
import {expect, test} from '../../support/fixtures';
import {failRequests, restoreRequests} from '../../support/network';
import {createFeeSeries} from '../../support/transactionSeries';

/** Scrolls half a viewport at a time down to "Fee 1", and returns the descriptions mounted at each step. */
async function scrollThroughFees(page: Page): Promise<string[][]> {
  const snapshots: string[][] = [];
  while (!snapshots.at(-1)?.includes('Fee 1')) {
    snapshots.push(
      await getListRows(page)
        .getByText(/^Fee \d+$/)
        .allTextContents(),
    );
    await getTransactionList(page).evaluate(async list => {
      list.scrollTop += list.clientHeight / 2;
      await new Promise(requestAnimationFrame);
      await new Promise(resolve => requestIdleCallback(resolve));
    });
  }
  return snapshots;
}

/** FlashList mounts rows ahead in proportion to the velocity, which it resets after 100 ms at rest. */
function waitForScrollRest(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(resolve => setTimeout(resolve, 250));
  });
}

/** Serves "Fee `count`" down to "Fee 1" as copies of `template`, which is faster than creating them. */
async function stubFeePages(page: Page, template: Transaction, count: number) {
  const rows = Array.from({length: count}, (_, index) => ({
    ...template,
    id: randomUUID(),
    client_id: randomUUID(),
    description: `Fee ${count - index}`,
  }));
  await page.route(
    url => url.pathname === '/transactions',
    route => {
      const {searchParams} = new URL(route.request().url());
      const startIndex = Number(searchParams.get('cursor'));
      const endIndex = startIndex + 50;
      const json: TransactionPage = {
        items: rows.slice(startIndex, endIndex),
        next_cursor: endIndex < count ? String(endIndex) : null,
      };
      return route.fulfill({json});
    },
  );
}

test('120 transactions of one date load as 50, 50 and 20, each shown once', async ({
  page,
  staff,
}) => {
  await createFeeSeries(staff, 120);
  const pagesByUrl = new Map<string, TransactionPage>();
  await page.route(
    url => url.pathname === '/transactions',
    async route => {
      const response = await route.fetch();
      pagesByUrl.set(
        response.url(),
        (await response.json()) as TransactionPage,
      );
      await route.fulfill({response});
    },
  );
  await signIn(page, staff);
  await openTab(page, 'Transactions');
  await expect(getListRow(page, 'Fee 120')).toBeVisible();

  const snapshots = await scrollThroughFees(page);

  expect([...pagesByUrl.values()].map(({items}) => items.length)).toEqual([
    50, 50, 20,
  ]);
  expect(new Set(snapshots.flat()).size).toBe(120);
  expect(snapshots).toEqual(snapshots.map(rows => [...new Set(rows)]));
});

test('a failed page keeps the loaded rows and can be retried', async ({
  page,
  staff,
}) => {
  await createFeeSeries(staff, 51);
  await signIn(page, staff);
  await openTab(page, 'Transactions');
  await expect(getListRow(page, 'Fee 51')).toBeVisible();
  await failRequests(page, '/transactions');

  await scrollUntilVisible(
    getTransactionList(page),
    getScreenText(page, 'Couldn’t load more entries.'),
  );
  await expect(getListRow(page, 'Fee 2')).toBeVisible();
  await restoreRequests(page);
  await getButton(page, 'Try again').click();

  await expect(getListRow(page, 'Fee 1')).toBeVisible();
});

test('scrolling 2,000 rows keeps fewer than 60 mounted', async ({
  page,
  staff,
}) => {
  test.slow();
  await stubFeePages(page, await staff.createTransaction(), 2000);
  await signIn(page, staff);
  await openTab(page, 'Transactions');
  const mountedCounts: number[] = [];

  while (await getListRow(page, 'Fee 1').isHidden()) {
    await scrollToListEnd(getTransactionList(page));
    await waitForScrollRest(page);
    mountedCounts.push(await getListRows(page).count());
  }

  expect(Math.max(...mountedCounts)).toBeLessThan(60);
});

test('a hidden list requests no later page and keeps its scroll position', async ({
  page,
  staff,
}) => {
  await createFeeSeries(staff, 70);
  await signIn(page, staff);
  await openTab(page, 'Transactions');
  await scrollUntilVisible(getTransactionList(page), getListRow(page, 'Fee 1'));
  await scrollToListEnd(getTransactionList(page));
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await openTab(page, 'Dashboard');
  await staff.createTransaction();
  await expect(getButton(page, /71 waiting/)).toBeVisible();

  expect(requestedUrls.filter(url => url.includes('cursor='))).toEqual([]);
  await openTab(page, 'Transactions');
  await expect(getListRow(page, 'Fee 4')).toBeInViewport();
});
