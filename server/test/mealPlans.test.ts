import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  fetchHistory,
  fetchRemainingCount,
  fetchReply,
  getLastPrompt,
  postMessage,
} from './support/coachRequests';
import { createSignedInServer } from './support/createTestServer';
import { buildMealPlan } from './support/fixtures';
import { assertError, sendInParallel } from './support/responses';

const FIRST_PLAN = buildMealPlan('Chicken satay');
const SECOND_PLAN = buildMealPlan('Lentil stew');

async function setUpRejectedPlan() {
  const { server, user } = await createSignedInServer();
  server.model.replyText = JSON.stringify(FIRST_PLAN);
  const { reply } = await fetchReply(user, { kind: 'mealPlan', text: 'Quick', language: 'de' });
  server.model.replyText = JSON.stringify(SECOND_PLAN);
  const regeneratePlan = (caller = user) =>
    caller.send(`POST /coach/messages/${reply.id}/regeneration`, { rejectedTerms: ['satay'] });
  return { server, user, reply, regeneratePlan };
}

test('drops the prose around a meal plan', async () => {
  const { server, user } = await createSignedInServer();
  const json = JSON.stringify({ ...SECOND_PLAN, note: 'No peanuts' });
  server.model.replyText = ['I left out peanuts.', '```json', json, '```', 'Enjoy!'].join('\n');
  const response = await postMessage(user, { kind: 'mealPlan', text: '' });
  assert.match(response.body, /Lentil stew/);
  assert.doesNotMatch(response.body, /peanuts|Enjoy/);
});

for (const [description, replyText] of Object.entries({
  'prose only': 'Have oats for breakfast.',
  'truncated JSON': JSON.stringify(FIRST_PLAN).slice(0, -2),
  'no meals': '{"meals":[]}',
  'no ingredients': '{"meals":[{"mealType":"lunch","name":"Stew","ingredients":[],"kcal":600}]}',
  'a NUL character': JSON.stringify(buildMealPlan('Stew\0')),
})) {
  test(`treats a meal plan with ${description} as a failed call`, async () => {
    const { server, user } = await createSignedInServer();
    server.model.replyText = replyText;
    assertError(await postMessage(user, { kind: 'mealPlan' }), 502, 'coachFailed');
  });
}

test('replaces the rejected plan in the history', async () => {
  const { user, reply, regeneratePlan } = await setUpRejectedPlan();
  await regeneratePlan();
  const replies = (await fetchHistory(user)).messages.filter(({ role }) => role === 'coach');
  assert.deepEqual(replies, [{ ...reply, mealPlan: SECOND_PLAN, isRegenerated: true }]);
});

test('regenerates from the original request and the rejected terms', async () => {
  const { server, regeneratePlan } = await setUpRejectedPlan();
  await regeneratePlan();
  assert.deepEqual(getLastPrompt(server.model).data, {
    kind: 'mealPlan',
    language: 'de',
    message: 'Quick',
    rejectedTerms: ['satay'],
  });
});

test('does not count a regeneration', async () => {
  const { user, regeneratePlan } = await setUpRejectedPlan();
  await regeneratePlan();
  assert.equal(await fetchRemainingCount(user), 29);
});

test('regenerates after the daily limit is reached', async () => {
  const { user, regeneratePlan } = await setUpRejectedPlan();
  await sendInParallel(29, () => postMessage(user));
  assert.equal((await regeneratePlan()).statusCode, 200);
});

test('returns the same plan to a repeated regeneration', async () => {
  const { server, regeneratePlan } = await setUpRejectedPlan();
  const firstResponse = await regeneratePlan();
  server.model.replyText = JSON.stringify(buildMealPlan('Third plan'));
  assert.deepEqual((await regeneratePlan()).json(), firstResponse.json());
});

test('refuses a second regeneration while the first runs', async () => {
  const { server, regeneratePlan } = await setUpRejectedPlan();
  const suspension = server.model.suspendNextCall();
  const firstRequest = regeneratePlan();
  const resumeModel = await suspension;
  assertError(await regeneratePlan(), 409, 'conflict');
  resumeModel();
  await firstRequest;
});

test('allows a retry after a failed regeneration', async () => {
  const { server, regeneratePlan } = await setUpRejectedPlan();
  server.model.replyText = 'Sorry.';
  assertError(await regeneratePlan(), 502, 'coachFailed');
  server.model.replyText = JSON.stringify(SECOND_PLAN);
  assert.equal((await regeneratePlan()).statusCode, 200);
});

test("does not regenerate another account's plan", async () => {
  const { server, regeneratePlan } = await setUpRejectedPlan();
  assertError(await regeneratePlan(await server.signIn('grace@example.com')), 404, 'notFound');
});

test('does not regenerate a chat reply', async () => {
  const { user } = await createSignedInServer();
  const route = `POST /coach/messages/${(await fetchReply(user)).reply.id}/regeneration`;
  assertError(await user.send(route, { rejectedTerms: [] }), 404, 'notFound');
});
