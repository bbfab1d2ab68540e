import * as z from 'zod';

import type { AppServices } from '../services/createServices';
import type { StandIns } from './createStandIns';
import { loadSampleData } from './sampleData/loadSampleData';
import { TEST_EMAIL } from './testLogin';

const emailCodesSchema = z.array(z.object({ email: z.string(), code: z.string() }));

export interface DevTools {
  services: AppServices;
  standIns: StandIns;
  /** The codes that the dev server's SMTP server has received, newest first. Empty on a phone. */
  listEmailCodes: () => Promise<z.infer<typeof emailCodesSchema>>;
  /** Signs in through the real email flow. */
  signInTestUser: (email?: string) => Promise<void>;
  loadSampleData: () => Promise<void>;
}

export function createDevTools(services: AppServices, standIns: StandIns): DevTools {
  const listEmailCodes: DevTools['listEmailCodes'] = () =>
    services.httpClient.sendRequest({
      method: 'GET',
      path: '/dev/email-codes',
      replySchema: emailCodesSchema,
    });

  async function signInTestUser(email = TEST_EMAIL): Promise<void> {
    await services.authClient.requestEmailCode(email, services.i18n.language);
    const message = (await listEmailCodes()).find((candidate) => candidate.email === email);
    if (!message) throw new Error(`the code for ${email} is only in the dev server's terminal`);
    await services.accountManager.signIn({ provider: 'email', ...message });
  }

  return {
    services,
    standIns,
    listEmailCodes,
    signInTestUser,
    loadSampleData: () => loadSampleData({ services, standIns }),
  };
}
