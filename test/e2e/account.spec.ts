import { expect, type Page } from '@playwright/test';

import {
  createEmailAddress,
  openTab,
  pressButton,
  signIn,
  signUp,
  submitProfile,
  test,
} from './fixtures';
import { openHistory, recordBikeWorkout } from './recordWorkout';

async function signOut(page: Page) {
  await openTab(page, 'Home');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page.getByTestId('confirmation-dialog').getByRole('button', { name: 'Sign out' }).click();
}

test('a new user reaches Home through Onboarding', async ({ page }) => {
  await signUp(page);
  await expect(page.getByRole('button', { name: 'Connect machine' })).toBeVisible();
});

test('a returning user on another phone skips Onboarding', async ({ page, browser }) => {
  const email = createEmailAddress();
  await signUp(page, email);

  const secondPage = await browser.newPage();
  await secondPage.goto('/');
  await signIn(secondPage, email);

  await expect(secondPage.getByRole('button', { name: 'Allow Bluetooth' })).toBeVisible();
  await secondPage.close();
});

test('a second account has no workout of the first', async ({ homePage: page }) => {
  await recordBikeWorkout(page);
  await pressButton(page, 'Back');
  await signOut(page);

  await signIn(page, createEmailAddress());
  await submitProfile(page);
  await openHistory(page);

  await expect(page.getByText('No workouts yet — connect a machine')).toBeVisible();
});

test('History opens while the server is unreachable', async ({ homePage: page, baseURL }) => {
  await recordBikeWorkout(page);

  await page.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort('connectionrefused'),
  );
  await page.reload();
  await openHistory(page);

  await expect(page.getByRole('button', { name: /^Bike,/ })).toBeVisible();
});
