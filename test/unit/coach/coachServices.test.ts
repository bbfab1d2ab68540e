import { NetworkError } from '../../../api/errors';
import { createErrorReply } from '../../../dev/fakes/FakeBackend';
import { buildMealPlan } from '../../../dev/fakes/FakeCoach';
import { CoachClient } from '../../../services/coach/CoachClient';
import { DietaryProfileCache } from '../../../services/coach/DietaryProfileCache';
import { buildSession } from '../../support/buildSession';
import { createBackendHarness, listRequestBodies } from '../../support/createBackendHarness';
import { createTestContext } from '../../support/createTestContext';

const MESSAGE_ROUTE = 'POST /coach/messages';
const CHAT_MESSAGE = { kind: 'chat', text: 'Hello' } as const;
const PLAN_REQUEST = { kind: 'mealPlan', text: '' } as const;

async function createCoachHarness() {
  const harness = { ...(await createTestContext()), ...createBackendHarness() };
  return { ...harness, client: new CoachClient(harness) };
}

describe('CoachClient', () => {
  test("sends the app's current language", async () => {
    const { client, backend, preferences } = await createCoachHarness();
    preferences.setState({ language: 'es' });
    await client.sendMessage(CHAT_MESSAGE, []);
    expect(listRequestBodies(backend, MESSAGE_ROUTE)).toMatchObject([{ language: 'es' }]);
  });

  test('omits the device id from a session summary', async () => {
    const { client, backend } = await createCoachHarness();
    await client.sendMessage({ kind: 'feedback', text: '', session: buildSession() }, []);
    expect(listRequestBodies(backend, MESSAGE_ROUTE)[0]?.sessionSummary).not.toHaveProperty(
      'deviceId',
    );
  });

  test.each([
    ['reuses the idempotency key for the same text', 'Hello', 1],
    ['creates another idempotency key for edited text', 'Hello again', 2],
  ])('after a failure, %s', async (_title, text, expectedKeyCount) => {
    const { client, backend } = await createCoachHarness();
    backend.mode = 'rateLimited';
    await expect(client.sendMessage(CHAT_MESSAGE, [])).rejects.toThrow();
    backend.mode = 'online';
    await client.sendMessage({ kind: 'chat', text }, []);
    const keys = listRequestBodies(backend, MESSAGE_ROUTE).map((body) => body.idempotencyKey);
    expect(new Set(keys).size).toBe(expectedKeyCount);
  });

  test('sends a repeat of an answered message as a new message', async () => {
    const { client } = await createCoachHarness();
    await client.sendMessage(CHAT_MESSAGE, []);
    const { quota } = await client.sendMessage(CHAT_MESSAGE, []);
    expect(quota.remainingMessageCount).toBe(28);
  });

  test("waits longer than the server's 60 s timeout", async () => {
    const { client, backend } = await createCoachHarness();
    backend.setRoute(
      MESSAGE_ROUTE,
      () =>
        new Promise((resolve) => setTimeout(resolve, 65_000, createErrorReply(502, 'coachFailed'))),
    );
    const result = client.sendMessage(CHAT_MESSAGE, []).catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(65_000);
    expect(await result).toMatchObject({ status: 502 });
  });

  test('does not regenerate a plan that passes the check', async () => {
    const { client, backend } = await createCoachHarness();
    await client.sendMessage(PLAN_REQUEST, ['peanut']);
    expect(listRequestBodies(backend, '/regeneration')).toEqual([]);
  });

  test('sends the rejected terms with a regeneration', async () => {
    const { client, backend, coach } = await createCoachHarness();
    coach.mealPlans = [buildMealPlan('Chicken satay', ['satay sauce', 'peanut oil'])];
    await client.sendMessage(PLAN_REQUEST, ['peanut']);
    expect(listRequestBodies(backend, '/regeneration')).toEqual([
      { rejectedTerms: ['satay', 'peanut'] },
    ]);
  });
});

describe('DietaryProfileCache', () => {
  const profile = { allergies: ['peanut'], preferences: [] };

  test('returns the last loaded profile offline after a restart', async () => {
    const harness = createBackendHarness();
    harness.coach.dietaryProfile = profile;
    await new DietaryProfileCache(harness).loadProfile();
    harness.backend.mode = 'offline';
    expect(await new DietaryProfileCache(harness).loadProfile()).toEqual(profile);
  });

  test('returns the last saved profile offline', async () => {
    const harness = createBackendHarness();
    const cache = new DietaryProfileCache(harness);
    await cache.saveProfile(profile);
    harness.backend.mode = 'offline';
    expect(await cache.loadProfile()).toEqual(profile);
  });

  test('rejects offline without a cached profile', async () => {
    const harness = createBackendHarness();
    harness.backend.mode = 'offline';
    await expect(new DietaryProfileCache(harness).loadProfile()).rejects.toThrow(NetworkError);
  });
});
