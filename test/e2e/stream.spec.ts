import { expect, type Page } from '@playwright/test';

import { openTab, pressButton, test } from './fixtures';

async function playVideo(page: Page) {
  await openTab(page, 'Stream');
  await pressButton(page, /^Hill Ride/);
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('paused', false);
  return video;
}

test('resumes a video from the server at its saved position', async ({ homePage: page }) => {
  const video = await playVideo(page);
  const progressResponse = page.waitForResponse(
    (response) => response.request().postData()?.includes('"positionS":120') ?? false,
  );
  await video.evaluate((element: HTMLVideoElement) => {
    element.currentTime = 120;
    element.pause();
  });
  expect((await progressResponse).status()).toBe(204);

  await page.reload();
  await playVideo(page);

  const positionS = await video.evaluate((element: HTMLVideoElement) => element.currentTime);
  expect(positionS).toBeGreaterThanOrEqual(120);
});
