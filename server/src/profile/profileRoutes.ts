import { dietaryProfileSchema } from '../../../api/schemas/dietaryProfile';
import { profileSchema } from '../../../api/schemas/profile';
import { PROFILE_LIMITS } from '../../../domain/profile';
import { HOUR_MS } from '../durations';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import type { ServerDependencies } from '../ServerDependencies';
import { ProfileRepository } from './ProfileRepository';

// The app checks the age in the phone's year, which differs from the UTC year around New Year.
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

function validateBirthYear(birthYear: number, nowMs: number): void {
  const { min: minAgeYears, max: maxAgeYears } = PROFILE_LIMITS.ageYears;
  const minYear = new Date(nowMs - MAX_UTC_OFFSET_MS).getUTCFullYear() - maxAgeYears;
  const maxYear = new Date(nowMs + MAX_UTC_OFFSET_MS).getUTCFullYear() - minAgeYears;
  if (birthYear < minYear || birthYear > maxYear) {
    throw new ApiError('invalidRequest', `birthYear: must be between ${minYear} and ${maxYear}`, {
      field: 'birthYear',
    });
  }
}

export function registerProfileRoutes(
  server: ApiServer,
  { database, clock }: ServerDependencies,
): void {
  const profiles = new ProfileRepository(database);

  server.get('/profile', async ({ accountId }) => ({
    profile: (await profiles.findProfile(accountId)) ?? null,
  }));

  server.put('/profile', { schema: { body: profileSchema } }, async ({ accountId, body }) => {
    validateBirthYear(body.birthYear, clock.getTimeMs());
    await profiles.saveProfile(accountId, body);
    return { profile: body };
  });

  server.get('/dietary-profile', async ({ accountId }) => ({
    dietaryProfile: (await profiles.findDietaryProfile(accountId)) ?? null,
  }));

  server.put(
    '/dietary-profile',
    { schema: { body: dietaryProfileSchema } },
    async ({ accountId, body }) => {
      await profiles.saveDietaryProfile(accountId, body);
      return { dietaryProfile: body };
    },
  );
}
