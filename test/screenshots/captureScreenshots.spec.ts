import { expect, type JSHandle, type Page } from '@playwright/test';

import type { MachineKind } from '../../domain/machine';
import { openTab, pressButton, test } from '../e2e/fixtures';
import { openHistory } from '../e2e/recordWorkout';
import { type ColorScheme, setColorScheme } from '../e2e/setColorScheme';
import type { SimulatedMachine } from '../simulator/SimulatedMachine';

async function saveScreenshot(page: Page, name: string, colorScheme: ColorScheme) {
  await setColorScheme(page, colorScheme);
  await page.screenshot({
    path: `docs/images/${name}.png`,
    style: '[data-testid="dev-panel-handle"] { display: none }',
  });
}

/** Connects a strap and a calibrated machine. Starts on Home and ends on Mode Picker. */
async function connectMachine(page: Page, kind: MachineKind): Promise<JSHandle<SimulatedMachine>> {
  const machineHandle = await page.evaluateHandle(
    (machineKind) => devTools.standIns.bleTransport.addMachine(machineKind, { name: 'Home gym' }),
    kind,
  );
  await pressButton(page, 'Connect machine');
  await pressButton(page, /^Pulsewell H2,/);
  await pressButton(page, /^Home gym,/);
  await expect(page.getByRole('heading', { name: 'Pick a mode' })).toBeVisible();
  await machineHandle.evaluate(({ id }) =>
    devTools.services.accountManager.getAccountServices()?.connectionManager.updateDevice(id, {
      calibrationState: 'calibrated',
      isDataSpeedUnitConfirmed: true,
    }),
  );
  return machineHandle;
}

test.beforeEach(({ homePage }) => homePage.evaluate(() => devTools.loadSampleData()));

test('captures Home', async ({ page }) => {
  await expect(page.getByRole('button', { name: 'See why' })).toBeVisible();
  await expect(page.getByText('Last workout')).toBeVisible();
  await saveScreenshot(page, 'home', 'light');
});

test('captures Dashboard', async ({ page }) => {
  const treadmill = await connectMachine(page, 'treadmill');
  await pressButton(page, 'Start');
  await treadmill.evaluate((machine) => machine.setMetrics({ speedKmh: 9.5, inclinePct: 1.5 }));
  await page.clock.runFor(200_000);
  await saveScreenshot(page, 'dashboard', 'dark');
});

test('captures Live Diagram', async ({ page }) => {
  const bike = await connectMachine(page, 'bike');
  await page.getByRole('radio', { name: 'Live Diagram' }).click();
  await pressButton(page, 'Start');
  for (const effort of [0.5, 0.4, 0.8, 0.45, 0.75]) {
    await bike.evaluate((machine, value) => machine.setEffort(value), effort);
    await page.clock.runFor(30_000);
  }
  await saveScreenshot(page, 'diagram', 'light');
});

test('captures Momentum Quest', async ({ page }) => {
  const bike = await connectMachine(page, 'bike');
  await page.getByRole('radio', { name: 'Momentum Quest' }).click();
  await pressButton(page, 'Start');
  const targetText = await page.getByText(/^Target \d+ W$/).innerText();
  const targetPowerW = Number(targetText.replace(/\D/g, ''));
  await bike.evaluate((machine, powerW) => machine.setMetrics({ powerW }), targetPowerW + 3);
  await page.clock.runFor(40_000);
  await saveScreenshot(page, 'quest', 'dark');
});

test('captures Programs', async ({ page }) => {
  await openTab(page, 'Train');
  await pressButton(page, 'Programs');
  await expect(page.getByRole('heading', { name: 'Ready-made' })).toBeVisible();
  await saveScreenshot(page, 'programs', 'light');
});

test('captures Session Summary', async ({ page }) => {
  await openHistory(page);
  await page
    .getByRole('button', { name: /^Treadmill,/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Best efforts' })).toBeVisible();
  await saveScreenshot(page, 'summary', 'dark');
});

test('captures Progress', async ({ page }) => {
  await openTab(page, 'Progress');
  // The current week is incomplete on most days.
  await pressButton(page, 'Earlier period');
  await page.getByRole('radio', { name: /^Distance/ }).click();
  await expect(page.getByRole('img', { name: 'Weight chart' })).toBeVisible();
  await saveScreenshot(page, 'progress', 'light');
});

test('captures Stream', async ({ page }) => {
  await openTab(page, 'Stream');
  await expect(page.locator('img').first()).toHaveJSProperty('complete', true);
  await saveScreenshot(page, 'stream', 'dark');
});

test('captures Coach', async ({ page }) => {
  await openTab(page, 'Coach');
  await pressButton(page, 'Meal plan');
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await pressButton(page, 'Save and get meal plan');
  await expect(page.getByRole('heading', { name: 'Your meal plan' })).toBeInViewport();
  await saveScreenshot(page, 'coach', 'light');
});
