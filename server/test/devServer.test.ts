import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signInReplySchema } from '../../api/schemas/auth';
import { mealPlanSchema } from '../../api/schemas/coach';
import { videosReplySchema } from '../../api/schemas/videos';
import { buildSampleCatalog, SAMPLE_MEDIA_DIRECTORY } from '../../dev/catalog/sampleCatalog';
import { cannedModel } from '../../dev/server/cannedModel/cannedModel';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../../dev/server/databases';
import { startDevServer } from '../../dev/server/startDevServer';
import type { EmailCode } from '../../dev/server/startMailServer';
import { ALLERGEN_IDS } from '../../domain/allergens/allergenIds';
import { LANGUAGES } from '../../domain/preferences';
import { buildPrompt, type PromptData } from '../src/coach/buildPrompt';
import { validateCatalog } from '../src/videos/validateCatalog';
import { registerCleanup } from './support/cleanup';

/** Starts on a database that does not exist yet. */
async function setUpDevServer() {
  const databaseUrl = await createTemporaryDatabase();
  await dropTemporaryDatabase(databaseUrl);
  const server = await startDevServer({ databaseUrl, port: 0 });
  registerCleanup(() => dropTemporaryDatabase(databaseUrl));
  registerCleanup(() => server.close());

  async function requestCode(body: object) {
    await server.inject({ method: 'POST', url: '/auth/email-codes', body });
    return (await server.inject('/dev/email-codes')).json<EmailCode[]>()[0];
  }
  return { server, requestCode };
}

function generateCannedText(data: Partial<PromptData>) {
  const prompt = buildPrompt({ kind: 'chat', language: 'en', message: '', ...data }, []);
  return cannedModel.generateText(prompt);
}

test('lists the newest code first, for an email in any language', async () => {
  const { requestCode } = await setUpDevServer();
  for (const language of LANGUAGES) {
    const email = `${language}@example.com`;
    assert.equal((await requestCode({ email, language }))?.email, email);
  }
});

test('builds media URLs from the host that the client used', async () => {
  const { server, requestCode } = await setUpDevServer();
  const body = { provider: 'email', ...(await requestCode({ email: 'ada@example.com' })) };
  const signInResponse = await server.inject({ method: 'POST', url: '/auth/sign-in', body });
  const { accessToken } = signInReplySchema.parse(signInResponse.json());

  const headers = { host: 'laptop.test:3000', authorization: `Bearer ${accessToken}` };
  const response = await server.inject({ url: '/videos', headers });

  const [video] = videosReplySchema.parse(response.json());
  assert.equal(new URL(video!.mediaUrl).origin, 'http://laptop.test:3000');
});

test('has a valid sample catalog', async () => {
  const catalog: unknown = JSON.parse(JSON.stringify(buildSampleCatalog(Date.now())));
  await assert.doesNotReject(validateCatalog(catalog, SAMPLE_MEDIA_DIRECTORY));
});

for (const [description, allergies, preferences, excludedFoods] of [
  ['all 14 allergies', ALLERGEN_IDS, [], /peanut|almond|oats|yogurt|egg|salmon/i],
  ['a vegan preference', [], ['vegan'], /chicken|salmon|egg|yogurt/i],
  ['a free-text allergy', ['Banana'], [], /banana/i],
] as const) {
  test(`the canned model plans four meals that respect ${description}`, async () => {
    const dietaryProfile = { allergies: [...allergies], preferences: [...preferences] };
    const text = await generateCannedText({ kind: 'mealPlan', dietaryProfile });
    assert.equal(mealPlanSchema.parse(JSON.parse(text)).meals.length, 4);
    assert.doesNotMatch(text, excludedFoods);
  });
}

test("the canned model quotes the session's totals in the requested language", async () => {
  const text = await generateCannedText({
    kind: 'feedback',
    language: 'de',
    sessionSummary: { machineKind: 'bike', durationS: 1800, distanceM: 12_400, kcal: 310 },
  });
  assert.match(text, /12,4\skm in 30 Min/);
});
