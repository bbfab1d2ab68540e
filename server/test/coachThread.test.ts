import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fetchHistory, fetchReply, getLastPrompt, postMessage } from './support/coachRequests';
import { createSignedInServer } from './support/createTestServer';
import { DIETARY_PROFILE, PROFILE } from './support/fixtures';
import { assertError, sendInParallel } from './support/responses';

test('stores the message and its reply', async () => {
  const { user } = await createSignedInServer();
  await postMessage(user, { text: 'What today?' });
  const messages = (await fetchHistory(user)).messages.map(({ role, text }) => ({ role, text }));
  assert.deepEqual(messages, [
    { role: 'coach', text: 'Keep it easy today.' },
    { role: 'user', text: 'What today?' },
  ]);
});

test('accepts 2,000 characters outside the Basic Multilingual Plane', async () => {
  const { user } = await createSignedInServer();
  const text = '🚴'.repeat(2000);
  assert.equal((await fetchReply(user, { text })).userMessage.text, text);
});

test('pages the history without a gap or a repeat while a message arrives', async () => {
  const { user } = await createSignedInServer();
  const texts = Array.from({ length: 25 }, (_, index) => `Message ${index}`);
  for (const text of texts) await postMessage(user, { text });

  const firstPage = await fetchHistory(user);
  await postMessage(user);
  const secondPage = await fetchHistory(user, firstPage.nextCursor);

  const messages = [...firstPage.messages, ...secondPage.messages];
  const userTexts = messages.filter(({ role }) => role === 'user').map(({ text }) => text);
  assert.deepEqual(userTexts, texts.toReversed());
});

test('omits nextCursor when the last page is exactly full', async () => {
  const { user } = await createSignedInServer();
  await sendInParallel(20, () => postMessage(user));
  assert.equal((await fetchHistory(user)).nextCursor, undefined);
});

test("clears only the caller's thread", async () => {
  const { server, user } = await createSignedInServer();
  const otherUser = await server.signIn('grace@example.com');
  await Promise.all([postMessage(user), postMessage(otherUser)]);
  await user.send('DELETE /coach/messages');
  assert.equal((await fetchHistory(user)).messages.length, 0);
  assert.equal((await fetchHistory(otherUser)).messages.length, 2);
});

test('says that the coach is unavailable without a model', async () => {
  const { user } = await createSignedInServer({ languageModel: undefined });
  assertError(await postMessage(user), 503, 'coachUnavailable');
  assert.equal((await fetchHistory(user)).isAvailable, false);
});

test("drops a reasoning model's think element", async () => {
  const { server, user } = await createSignedInServer();
  server.model.replyText = '<think>\nThey are tired.\n</think>\n\nRest today.';
  assert.equal((await fetchReply(user)).reply.text, 'Rest today.');
});

for (const replyText of [' ', '<think>unfinished', 'a\0b']) {
  test(`stores nothing when the model replies ${JSON.stringify(replyText)}`, async () => {
    const { server, user } = await createSignedInServer();
    server.model.replyText = replyText;
    assertError(await postMessage(user), 502, 'coachFailed');
    assert.deepEqual((await fetchHistory(user)).messages, []);
  });
}

test('puts the profiles and the session summary in a feedback prompt', async () => {
  const { server, user } = await createSignedInServer();
  const sessionSummary = {
    machineKind: 'rower',
    durationS: 900,
    distanceM: 3000,
    kcal: 150,
  } as const;
  await user.send('PUT /profile', PROFILE);
  await user.send('PUT /dietary-profile', DIETARY_PROFILE);
  await postMessage(user, { kind: 'feedback', text: '', sessionId: 's1', sessionSummary });
  assert.deepEqual(getLastPrompt(server.model).data, {
    kind: 'feedback',
    language: 'en',
    profile: {
      ageYears: 37,
      sex: 'female',
      heightCm: 171,
      weightKg: 68.0388555,
      maxHr: 183,
      units: 'metric',
    },
    dietaryProfile: DIETARY_PROFILE,
    sessionSummary,
    message: '',
  });
});

test('puts the recent thread in the prompt, oldest first', async () => {
  const { server, user } = await createSignedInServer();
  for (const text of ['First', 'Second', 'Third']) await postMessage(user, { text });
  assert.deepEqual(getLastPrompt(server.model).history, [
    '{"kind":"chat","message":"First"}',
    'Keep it easy today.',
    '{"kind":"chat","message":"Second"}',
    'Keep it easy today.',
  ]);
});

test('drops the oldest messages from a history over 6,000 characters', async () => {
  const { server, user } = await createSignedInServer();
  for (const digit of '1234') await postMessage(user, { text: digit.repeat(2000) });
  const digits = getLastPrompt(server.model).history.join('').match(/\d/g);
  assert.deepEqual(new Set(digits), new Set(['2', '3']));
});

test("keeps the user's text out of the instructions", async () => {
  const { server, user } = await createSignedInServer();
  const text = 'USER_TEXT';
  await user.send('PUT /dietary-profile', { allergies: [text], preferences: [text], notes: text });
  await postMessage(user, { text });
  assert.doesNotMatch(getLastPrompt(server.model).instructions, /USER_TEXT/);
});

test('instructs the model to send chest pain to urgent care', async () => {
  const { server, user } = await createSignedInServer();
  await postMessage(user);
  assert.match(getLastPrompt(server.model).instructions, /chest pain.*urgent care/);
});

for (const [language, languageName] of [
  [undefined, 'English'],
  ['de', 'German'],
  ['es', 'Spanish'],
] as const) {
  test(`asks for ${languageName} when language is ${language ?? 'absent'}`, async () => {
    const { server, user } = await createSignedInServer();
    await postMessage(user, { language });
    assert.match(getLastPrompt(server.model).instructions, new RegExp(`Write in ${languageName}`));
  });
}
