import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { createEmailAddress, openTab, pressButton, signIn, submitProfile, test } from './fixtures';
import { setColorScheme } from './setColorScheme';

/** Waits for `content`, so that axe checks the loaded screen and not its loading indicator. */
async function expectNoSeriousViolations(screenName: string, content: Locator) {
  const page = content.page();
  await expect(content.first()).toBeVisible();
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    // The default mode opens a second page for each run, which only frames require.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const descriptions = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(descriptions, `${screenName}, ${colorScheme} theme`).toEqual([]);
  }
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name });
}

test.describe('axe finds no serious or critical violation', () => {
  test('before Home', async ({ page }) => {
    await page.goto('/');
    await expectNoSeriousViolations('Sign-in', page.getByLabel('Email address'));
    await signIn(page, createEmailAddress());
    await expectNoSeriousViolations('Onboarding', page.getByLabel('Birth year'));
    await submitProfile(page);
    await expectNoSeriousViolations('Permissions', getButton(page, 'Allow Bluetooth'));
  });

  test('on the screens that show history', async ({ homePage: page }) => {
    await page.evaluate(() => devTools.loadSampleData());
    await expectNoSeriousViolations('Home', getButton(page, 'See why'));
    await pressButton(page, 'See why');
    await expectNoSeriousViolations('Recovery', getButton(page, 'Health Connect'));
    await openTab(page, 'Progress');
    await expectNoSeriousViolations('Progress', page.getByRole('img', { name: 'Weight chart' }));
    await openTab(page, 'Train');
    await expectNoSeriousViolations('Train', getHeading(page, 'Recent workouts'));
    await pressButton(page, 'History');
    const workout = page.getByTestId('history-list').getByRole('button', { name: /^Bike,/ });
    await expectNoSeriousViolations('History', workout);
    await workout.first().click();
    await expectNoSeriousViolations('Session Summary', getHeading(page, 'Splits'));
  });

  test('during a workout', async ({ homePage: page }) => {
    await pressButton(page, 'Connect machine');
    await pressButton(page, /^Pulsewell H2,/);
    await expectNoSeriousViolations('Connect Machine', getButton(page, 'Northpeak T7'));
    await pressButton(page, /^Northpeak T7,/);
    await expectNoSeriousViolations('Mode Picker', getHeading(page, 'Pick a mode'));
    await pressButton(page, /^Add a program/);
    await pressButton(page, /^Rolling hills/);
    await pressButton(page, 'Start');
    await pressButton(page, 'Start belt');
    await expectNoSeriousViolations('Dashboard', getButton(page, 'Stop belt'));
    await page.getByRole('radio', { name: 'Live Diagram' }).click();
    await expectNoSeriousViolations('Live Diagram', page.getByRole('img', { name: 'Speed chart' }));
    await page.getByRole('radio', { name: 'Momentum Quest' }).click();
    await expectNoSeriousViolations('Momentum Quest', page.getByText('Moss'));
    await pressButton(page, 'Run speed check');
    await expectNoSeriousViolations('Calibration', getHeading(page, 'Speed check'));
  });

  test('in Programs', async ({ homePage: page }) => {
    await openTab(page, 'Train');
    await pressButton(page, 'Programs');
    await expectNoSeriousViolations('Programs', getHeading(page, 'Ready-made'));
    await pressButton(page, /^Intervals/);
    await expectNoSeriousViolations('Program sheet', getButton(page, 'Use this program'));
    await pressButton(page, /^Duplicate/);
    await expectNoSeriousViolations('Program Editor', getHeading(page, 'Segments'));
  });

  test('in Stream', async ({ homePage: page }) => {
    await openTab(page, 'Stream');
    await expectNoSeriousViolations('Stream', getButton(page, 'Hill Ride'));
    await pressButton(page, /^Hill Ride/);
    await expectNoSeriousViolations('Video Player', page.locator('video'));
  });

  test('in Coach', async ({ homePage: page }) => {
    await openTab(page, 'Coach');
    await pressButton(page, 'Meal plan');
    await expectNoSeriousViolations('Dietary Profile', page.getByLabel('Other allergies'));
    await page.getByRole('checkbox', { name: 'Peanuts' }).click();
    await pressButton(page, 'Save and get meal plan');
    await expectNoSeriousViolations('Coach', getHeading(page, 'Your meal plan'));
  });

  test('in Settings', async ({ homePage: page }) => {
    await pressButton(page, 'Settings');
    await expectNoSeriousViolations('Settings', getButton(page, 'Sign out'));
    for (const name of [
      'Profile',
      'Heart-rate zones',
      'Paired devices',
      'Health Connect',
      'Privacy',
    ]) {
      await pressButton(page, new RegExp(`^${name}`));
      await expectNoSeriousViolations(name, getHeading(page, name));
      await pressButton(page, 'Back');
    }
  });
});
