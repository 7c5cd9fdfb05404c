import type {Locator, Page} from '@playwright/test';

export function selectPeriod(
  page: Page,
  name: 'Day' | 'Week' | 'Month' | 'Year',
): Promise<void> {
  return page.getByRole('radio', {name, exact: true}).click();
}

export function getPeriodTitle(page: Page): Locator {
  return page.getByTestId('report-period');
}

export function getReportTotal(
  page: Page,
  name: 'income' | 'expense' | 'net',
): Locator {
  return page.getByTestId(`report-${name}`);
}

export function getChartColumns(page: Page): Locator {
  return page.getByTestId('report-chart').getByRole('img');
}
