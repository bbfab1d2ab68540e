import { screen } from '@testing-library/react-native';

import type { FakeCoach } from '../../dev/fakes/FakeCoach';
import { buildSession, storeSession } from '../support/buildSession';
import { listRequestBodies } from '../support/createBackendHarness';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  runAction,
} from '../support/renderApp';

const MESSAGE_ROUTE = 'POST /coach/messages';
const CANNED_REPLY = 'Keep most of your rides easy.';
const EMPTY_PROFILE = { allergies: [], preferences: [] };

async function renderCoach(serverState: Partial<FakeCoach> = {}) {
  const app = await renderApp();
  Object.assign(app.phone.coach, serverState);
  await pressControl('tab', 'Coach');
  return app;
}

async function sendMessage(text: string) {
  await enterText('Message', text);
  await pressButton('Send');
}

describe('chat', () => {
  test('says what is sent to the server before the first message', async () => {
    await renderCoach();
    expect(screen.getByText(/go to the Stillmile server/)).toBeOnTheScreen();
  });

  test('counts down the messages left after a reply', async () => {
    await renderCoach();
    await sendMessage('How hard?');
    expect(screen.getByText('29 messages left today')).toBeOnTheScreen();
  });

  test('warns when a reply names an allergen', async () => {
    await renderCoach({
      dietaryProfile: { allergies: ['milk'], preferences: [] },
      replyText: 'Try **whey**.',
    });
    await sendMessage('Snack?');
    expect(screen.getByText(/allergy list: Milk\./)).toBeOnTheScreen();
  });

  test('returns the text to the input after a timeout', async () => {
    const { phone } = await renderCoach();
    phone.backend.mode = 'slow';
    await sendMessage('How hard?');
    await enterText('Message', 'And how long?');
    await advanceTime(75_000);
    expect(screen.getByLabelText('Message').props.value).toBe('How hard?\nAnd how long?');
  });

  test('retries a message that failed offline', async () => {
    const { phone } = await renderCoach();
    phone.backend.mode = 'offline';
    await sendMessage('How hard?');
    phone.backend.mode = 'online';
    await pressButton('Retry');
    expect(screen.getByText(CANNED_REPLY)).toBeOnTheScreen();
  });

  test('shows the local reset time after a 429 reply', async () => {
    await renderCoach({ remainingMessageCount: 0 });
    await sendMessage('How hard?');
    expect(screen.getByText(/Try again at 01:00/)).toBeOnTheScreen();
  });

  test('reloads the quota after a 429 reply', async () => {
    const { phone } = await renderCoach();
    phone.coach.remainingMessageCount = 0;
    await sendMessage('How hard?');
    expect(screen.getByText(/No messages left/)).toBeOnTheScreen();
  });

  test.each([
    [2000, false],
    [2001, true],
  ])('with %i characters, Send has disabled state %s', async (length, disabled) => {
    await renderCoach();
    await enterText('Message', '🚴'.repeat(length));
    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
  });

  test('says that the coach is unavailable without a model', async () => {
    await renderCoach({ isAvailable: false });
    expect(screen.getByText('The coach is unavailable')).toBeOnTheScreen();
  });

  test('retries a thread that failed to load', async () => {
    const { phone } = await renderApp();
    phone.backend.mode = 'offline';
    await pressControl('tab', 'Coach');
    phone.backend.mode = 'online';
    await pressButton('Retry');
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('requests the earlier page with its cursor', async () => {
    const { phone } = await renderApp();
    for (let index = 0; index < 21; index += 1)
      phone.coach.addExchange({ kind: 'chat', text: 'Hi' });
    await pressControl('tab', 'Coach');
    await pressButton('Load earlier messages');
    expect(phone.backend.requests.at(-1)?.query.get('cursor')).toBe('1');
  });

  test('clears the thread after a confirmation', async () => {
    await renderCoach();
    await sendMessage('How hard?');
    await pressButton('Clear conversation');
    await pressDialogButton('Clear');
    expect(screen.queryByText(CANNED_REPLY)).toBeNull();
  });
});

describe('session feedback', () => {
  test('"Review last session" sends the totals of the latest session', async () => {
    const { phone, accountServices } = await renderCoach();
    const session = buildSession({ distanceM: 12_000 });
    await storeSession(accountServices.database, session);
    await pressButton('Review last session');
    expect(listRequestBodies(phone.backend, MESSAGE_ROUTE)).toMatchObject([
      { kind: 'feedback', sessionId: session.id, sessionSummary: { distanceM: 12_000 } },
    ]);
  });

  test('"Review last session" explains that there is no session', async () => {
    await renderCoach();
    await pressButton('Review last session');
    expect(screen.getByText(/Finish a workout first/)).toBeOnTheScreen();
  });

  test.each([
    ['Send', 1],
    ['Cancel', 0],
  ])(
    'from Session Summary, %s in the data notice sends %i requests',
    async (buttonName, expectedCount) => {
      const { phone, accountServices } = await renderApp();
      await storeSession(accountServices.database, buildSession({ machineKind: 'rower' }));
      await runAction(accountServices.refreshLocalQueries);
      await pressControl('tab', 'Train');
      await pressButton(/History/);
      await pressButton(/^Rower/);
      await pressButton('Ask coach for feedback');
      await pressDialogButton(buttonName);
      expect(listRequestBodies(phone.backend, MESSAGE_ROUTE)).toHaveLength(expectedCount);
    },
  );
});

describe('Dietary Profile', () => {
  test('opens before the first meal plan, which then carries the typed text', async () => {
    const { phone } = await renderCoach();
    await enterText('Message', 'Quick to cook');
    await pressButton('Meal plan');
    await pressControl('checkbox', 'No allergies');
    await pressButton('Save and get meal plan');
    expect(listRequestBodies(phone.backend, MESSAGE_ROUTE)).toMatchObject([
      { kind: 'mealPlan', text: 'Quick to cook' },
    ]);
  });

  test('requires an answer about allergies', async () => {
    await renderCoach();
    await pressButton('Dietary profile');
    await pressButton('Save');
    expect(screen.getByText('Choose your allergies, or "No allergies".')).toBeOnTheScreen();
  });

  test('saves the selections and the free text split at commas', async () => {
    const { phone } = await renderCoach({ dietaryProfile: EMPTY_PROFILE });
    await pressButton('Dietary profile');
    await pressControl('checkbox', 'Sesame');
    await enterText('Other allergies', ' kiwi,, Dairy ');
    await pressControl('checkbox', 'Halal');
    await pressButton('Save');
    expect(phone.coach.dietaryProfile).toEqual({
      allergies: ['sesame', 'kiwi', 'Dairy'],
      preferences: ['halal'],
    });
  });

  test('shows how free text is mapped', async () => {
    await renderCoach();
    await pressButton('Dietary profile');
    await enterText('Other allergies', 'nuts, kiwi');
    expect(screen.getByText('Understood as: Peanuts, Tree nuts, kiwi')).toBeOnTheScreen();
  });

  test('asks to check the spelling of an unrecognized allergy', async () => {
    await renderCoach();
    await pressButton('Dietary profile');
    await enterText('Other allergies', 'kiwi, penuts');
    expect(screen.getByText(/Mind the spelling of “penuts”/)).toBeOnTheScreen();
  });

  test('keeps the edits when the save fails', async () => {
    const { phone } = await renderCoach();
    await pressButton('Dietary profile');
    await pressControl('checkbox', 'Sesame');
    phone.backend.mode = 'offline';
    await pressButton('Save');
    expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Sesame' })).toBeChecked();
  });
});
