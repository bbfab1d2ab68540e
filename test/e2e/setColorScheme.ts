import { expect, type Page } from '@playwright/test';

const TEXT_COLORS = { light: 'rgb(0, 0, 0)', dark: 'rgb(255, 255, 255)' };

export type ColorScheme = keyof typeof TEXT_COLORS;

/** Resolves when the screen's title, or the timer of Live Session, has the colour of the theme. */
export async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  const title = page.getByRole('heading').or(page.getByRole('timer')).first();
  await expect(title).toHaveCSS('color', TEXT_COLORS[colorScheme]);
}
