import { screen } from '@testing-library/react-native';

import type { MealPlan } from '../../api/schemas/coach';
import { createErrorReply } from '../../dev/fakes/FakeBackend';
import { buildMealPlan } from '../../dev/fakes/FakeCoach';
import { listRequestBodies } from '../support/createBackendHarness';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

const SAFE_PLAN = buildMealPlan('Salmon with rice', ['150 g salmon', '80 g rice']);
const PEANUT_PLAN = buildMealPlan('Noodle bowl', ['100 g noodles', '30 g peanuts']);
const SATAY_PLAN = buildMealPlan('Chicken satay', ['150 g chicken']);
const PEANUT_NOTICE = /It may contain food on your allergy list: Peanuts\./;

async function renderWithPeanutAllergy(...mealPlans: MealPlan[]) {
  const { phone } = await renderApp();
  phone.coach.dietaryProfile = { allergies: ['peanut'], preferences: [] };
  phone.coach.mealPlans = mealPlans;
  return phone;
}

async function requestMealPlan() {
  await pressControl('tab', 'Coach');
  await pressButton('Meal plan');
}

test.each([
  ['peanuts', PEANUT_PLAN],
  ['satay', SATAY_PLAN],
])('replaces a plan that says "%s" with a regenerated one', async (_term, firstPlan) => {
  await renderWithPeanutAllergy(firstPlan, SAFE_PLAN);
  await requestMealPlan();
  expect(screen.getByText('Salmon with rice')).toBeOnTheScreen();
  expect(screen.queryByText(/peanut|satay/i)).toBeNull();
});

test('shows no plan and names the allergen when both plans have peanuts', async () => {
  const phone = await renderWithPeanutAllergy(SATAY_PLAN, PEANUT_PLAN);
  await requestMealPlan();
  expect(screen.getByText(PEANUT_NOTICE)).toBeOnTheScreen();
  expect(screen.queryByText(/noodle|satay/i)).toBeNull();
  expect(listRequestBodies(phone.backend, '/regeneration')).toHaveLength(1);
});

test('shows no plan and names the allergen when the regeneration fails', async () => {
  const phone = await renderWithPeanutAllergy(PEANUT_PLAN);
  phone.backend.setRoute('POST /coach/messages/:id/regeneration', () =>
    createErrorReply(502, 'coachFailed'),
  );
  await requestMealPlan();
  expect(screen.getByText(PEANUT_NOTICE)).toBeOnTheScreen();
  expect(screen.queryByText(/noodle/i)).toBeNull();
});

test('hides a stored German plan while the app is in English', async () => {
  const phone = await renderWithPeanutAllergy(buildMealPlan('Apfel', ['20 g Erdnussmus']));
  phone.coach.addExchange({ kind: 'mealPlan', text: '' });
  await pressControl('tab', 'Coach');
  expect(screen.getByText(PEANUT_NOTICE)).toBeOnTheScreen();
});

test('hides an old plan after its allergen is added to the profile', async () => {
  await renderWithPeanutAllergy(SAFE_PLAN);
  await requestMealPlan();
  await pressButton('Dietary profile');
  await pressControl('checkbox', 'Fish');
  await pressButton('Save');
  expect(screen.getByText(/allergy list: Fish\./)).toBeOnTheScreen();
  expect(screen.queryByText(/salmon/i)).toBeNull();
});

test('regenerates a plan for an allergy that was added on another phone', async () => {
  const phone = await renderWithPeanutAllergy(SAFE_PLAN);
  await pressControl('tab', 'Coach');
  phone.coach.dietaryProfile = { allergies: ['fish'], preferences: [] };
  await pressButton('Meal plan');
  expect(listRequestBodies(phone.backend, '/regeneration')).toEqual([
    { rejectedTerms: ['salmon'] },
  ]);
});

test('hides a stored plan without a dietary profile', async () => {
  const { phone } = await renderApp();
  phone.coach.addExchange({ kind: 'mealPlan', text: '' });
  await pressControl('tab', 'Coach');
  expect(screen.getByText('Meal plan hidden')).toBeOnTheScreen();
});
