import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type Page } from '@playwright/test';

import type { DevTools } from '../../dev/devTools';

declare global {
  /** Set by the dev entry point, for use inside `page.evaluate`. */
  const devTools: DevTools;
}

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  // A dialog comes last in the document, after any screen that has a button of the same name.
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function signIn(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send code');
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  const messages = await page.evaluate(() => devTools.listEmailCodes());
  await page.getByLabel('6-digit code').fill(messages.find((item) => item.email === email)!.code);
}

export async function submitProfile(page: Page): Promise<void> {
  await page.getByLabel('Birth year').fill('1990');
  await page.getByLabel('Height (cm)').fill('172');
  await page.getByLabel('Weight (kg)', { exact: true }).fill('70');
  await pressButton(page, 'Continue');
}

export async function signUp(page: Page, email = createEmailAddress()): Promise<void> {
  await page.goto('/');
  await signIn(page, email);
  await submitProfile(page);
  await pressButton(page, 'Allow Bluetooth');
  await pressButton(page, 'Allow notifications');
  await pressButton(page, 'Allow Health Connect');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** `homePage` shows Home for a user who has just signed up. Its clock can be advanced. */
export const test = baseTest.extend<{ homePage: Page }>({
  homePage: async ({ page }, provideFixture) => {
    await page.clock.install();
    await signUp(page);
    await provideFixture(page);
  },
});
