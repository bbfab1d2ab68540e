import { TEST_CODE, TEST_EMAIL } from '../../dev/testLogin';
import type { Preferences } from '../../domain/preferences';
import type { Profile } from '../../domain/profile';
import { createServices, type AppServices } from '../../services/createServices';
import { TEST_PROFILE } from './createTestContext';
import { createTestPhone, type TestPhone } from './createTestPhone';

export interface LaunchOptions {
  phone?: TestPhone;
  profile?: Partial<Profile>;
  preferences?: Partial<Preferences>;
}

/** Starts the services as an entry point does, with the account that `phone` has stored, if any. */
export async function launchServices(phone: TestPhone): Promise<AppServices> {
  const services = createServices(phone);
  await services.accountManager.restoreAccount();
  return services;
}

export async function signInTestUser({ accountManager }: AppServices) {
  await accountManager.signIn({ provider: 'email', email: TEST_EMAIL, code: TEST_CODE });
  return accountManager.getAccountServices()!;
}

/** Starts the services for a user who has signed in and completed Onboarding. */
export async function launchSignedIn({
  phone = createTestPhone(),
  ...options
}: LaunchOptions = {}) {
  const services = await launchServices(phone);
  phone.backend.profile = { ...TEST_PROFILE, ...options.profile };
  const accountServices = await signInTestUser(services);
  await accountServices.syncPendingData();
  await accountServices.permissionStep.completeStep();
  await services.preferences.updatePreferences(options.preferences ?? {});
  return { phone, services, accountServices };
}
