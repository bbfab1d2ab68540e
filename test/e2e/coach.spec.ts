import { expect } from '@playwright/test';

import { openTab, pressButton, test } from './fixtures';

test('finds a conversation again after a reload', async ({ homePage: page }) => {
  const question = 'What should I eat after a hard ride?';
  const reply = page.getByText('Keep it simple around training');
  await openTab(page, 'Coach');
  await page.getByRole('textbox', { name: 'Message' }).fill(question);
  await pressButton(page, 'Send');
  await expect(reply).toBeVisible();

  await page.reload();
  await openTab(page, 'Coach');

  await expect(page.getByText(question)).toBeVisible();
  await expect(reply).toBeVisible();
});

test('asks for allergies, then shows a meal plan without them', async ({ homePage: page }) => {
  await openTab(page, 'Coach');
  await pressButton(page, 'Meal plan');
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await page.getByLabel('Other allergies').fill('Dairy');
  await pressButton(page, 'Save and get meal plan');

  await expect(page.getByRole('heading', { name: 'Your meal plan' })).toBeVisible();
  await expect(page.getByText('Always check food labels for allergens.')).toBeVisible();
  await expect(page.getByText(/peanut|yogurt/i)).toHaveCount(0);
});
