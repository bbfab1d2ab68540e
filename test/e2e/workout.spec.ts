import { expect } from '@playwright/test';

import { pressButton, test } from './fixtures';
import { openHistory, recordBikeWorkout } from './recordWorkout';

test('a recorded workout reopens from History after a reload', async ({ homePage: page }) => {
  await recordBikeWorkout(page);
  const duration = page.getByRole('group', { name: /^Time:/ });
  const expectedText = await duration.textContent();

  await page.reload();
  await openHistory(page);
  await pressButton(page, /^Bike,/);

  await expect(duration).toHaveText(expectedText!);
  await expect(page.getByRole('img', { name: /^Power chart/ })).toBeVisible();
});

test('a swipe in History deletes a workout after a confirmation', async ({ homePage: page }) => {
  await recordBikeWorkout(page);
  await pressButton(page, 'Back');
  await openHistory(page);

  const row = page.getByRole('button', { name: /^Bike,/ });
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await pressButton(page, 'Delete workout');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No workouts yet — connect a machine')).toBeVisible();
});
