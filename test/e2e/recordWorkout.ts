import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from './fixtures';

/** Rides for just over a minute. Starts on any tab and ends on Session Summary. */
export async function recordBikeWorkout(page: Page): Promise<void> {
  await openTab(page, 'Train');
  await pressButton(page, 'Connect machine');
  await pressButton(page, /^Veloce B5,/);
  await pressButton(page, 'Start');
  await expect(page.getByRole('group', { name: /^Power: \d+ W$/ })).toBeVisible();
  await page.clock.runFor(62_000);
  await pressButton(page, 'End');
  await expect(page.getByRole('heading', { name: 'Averages' })).toBeVisible();
}

export async function openHistory(page: Page): Promise<void> {
  await openTab(page, 'Train');
  await pressButton(page, 'History');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
}
