import {expect, type Locator, type Page} from '@playwright/test';
import {getButton} from './app';

export function getTransactionList(page: Page): Locator {
  return page.getByTestId('transaction-list');
}

/** Returns the mounted rows, in no particular order: the list recycles them. */
export function getListRows(page: Page): Locator {
  return getTransactionList(page).getByTestId('transaction-row');
}

export function getListRow(page: Page, description: string): Locator {
  return getListRows(page).filter({
    has: page.getByText(description, {exact: true}),
  });
}

export async function expectListRows(
  page: Page,
  descriptions: string[],
): Promise<void> {
  for (const description of descriptions) {
    await expect(getListRow(page, description)).toBeVisible();
  }
  await expect(getListRows(page)).toHaveCount(descriptions.length);
}

export function getSearchField(page: Page): Locator {
  return page.getByRole('searchbox');
}

export async function selectFilter(
  page: Page,
  chip: string,
  option: string,
): Promise<void> {
  await getButton(page, new RegExp(`^${chip}(:|$)`)).click();
  await page
    .getByRole('radio')
    .filter({has: page.getByText(option, {exact: true})})
    .click();
}

/** Scrolls to the end of the pages that `list` has loaded. */
export function scrollToListEnd(list: Locator): Promise<void> {
  return list.evaluate(element => {
    element.scrollTop = element.scrollHeight;
  });
}

/** Scrolls `list` page by page until `target` is mounted. */
export function scrollUntilVisible(
  list: Locator,
  target: Locator,
): Promise<void> {
  return expect(async () => {
    await scrollToListEnd(list);
    expect(await target.isVisible()).toBe(true);
  }).toPass({intervals: [100]});
}
