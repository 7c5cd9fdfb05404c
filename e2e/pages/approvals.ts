import type {Locator, Page} from '@playwright/test';
import {getButton} from './app';

export function getApprovalCards(page: Page): Locator {
  return page.getByTestId('approval-card');
}

export function getApprovalCard(page: Page, description: string): Locator {
  return getApprovalCards(page).filter({
    has: page.getByText(description, {exact: true}),
  });
}

export function getSelectionSummary(page: Page): Locator {
  return page.getByTestId('selection-summary');
}

export async function selectApprovals(
  page: Page,
  descriptions: string[],
): Promise<void> {
  await getButton(page, 'Select').click();
  for (const description of descriptions) {
    await getApprovalCard(page, description).getByRole('checkbox').click();
  }
}

/** Drags `card` horizontally by `distance` points without releasing it. */
export async function dragCard(card: Locator, distance: number): Promise<void> {
  const {mouse} = card.page();
  const {x, y, width} = await card.evaluate(element =>
    element.getBoundingClientRect(),
  );
  const startX = x + (width - distance) / 2;
  await mouse.move(startX, y + 20);
  await mouse.down();
  await mouse.move(startX + distance, y + 20, {steps: 10});
}

export async function swipeCard(
  card: Locator,
  distance: number,
): Promise<void> {
  await dragCard(card, distance);
  await card.page().mouse.up();
}
