import { dietaryProfileSchema } from '../../../api/schemas/dietaryProfile';
import { profileSchema } from '../../../api/schemas/profile';
import { getBirthYearRange } from '../../../domain/birthYear';
import { HOUR_MS } from '../../../utils/durations';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import type { ServerDependencies } from '../ServerDependencies';
import { ProfileRepository } from './ProfileRepository';

// The app checks the age in the phone's year, which differs from the UTC year around New Year.
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

function validateBirthYear(
  birthYear: number,
  storedBirthYear: number | undefined,
  nowMs: number,
): void {
  const earliestCurrentYear = new Date(nowMs - MAX_UTC_OFFSET_MS).getUTCFullYear();
  const latestCurrentYear = new Date(nowMs + MAX_UTC_OFFSET_MS).getUTCFullYear();
  const { min } = getBirthYearRange(earliestCurrentYear, storedBirthYear);
  const { max } = getBirthYearRange(latestCurrentYear);
  if (birthYear < min || birthYear > max) {
    throw new ApiError('invalidRequest', `birthYear: must be between ${min} and ${max}`, {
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
    const storedProfile = await profiles.findProfile(accountId);
    validateBirthYear(body.birthYear, storedProfile?.birthYear, clock.getTimeMs());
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
