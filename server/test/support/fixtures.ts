import type { MealPlan } from '../../../api/schemas/coach';
import type { DietaryProfile } from '../../../api/schemas/dietaryProfile';
import type { Profile } from '../../../domain/profile';
import type { CatalogVideo } from '../../src/videos/videoRepository';

export const START_TIME_MS = Date.parse('2027-03-10T08:00:00Z');
export const TOKEN_SECRET = 'test-token-secret-with-32-characters';
export const EMAIL = 'ada@example.com';

export const PROFILE: Profile = {
  birthYear: 1990,
  sex: 'female',
  heightCm: 171,
  weightKg: 68.0388555,
  maxHr: 183,
  units: 'metric',
};

export const DIETARY_PROFILE: DietaryProfile = {
  allergies: ['peanut', 'kiwi'],
  preferences: ['vegetarian'],
  notes: 'No coriander',
};

export function buildMealPlan(name: string): MealPlan {
  return { meals: [{ mealType: 'lunch', name, ingredients: ['90 g rice'], kcal: 600 }] };
}

export function buildVideo(overrides: Partial<CatalogVideo> = {}): CatalogVideo {
  return {
    id: 'v1',
    title: 'Hill Ride',
    coach: 'A. Lee',
    category: 'cycling',
    durationS: 1800,
    mediaKey: 'm/v1',
    thumbKey: 't/v1.png',
    featured: true,
    releasedAt: new Date('2025-01-05T00:00:00Z'),
    ...overrides,
  };
}
