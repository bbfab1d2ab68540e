import type { Account } from '../api/schemas/auth';

export const TEST_EMAIL = 'test@example.com';

/** The account and code of the fake auth client. The real server issues random ones. */
export const TEST_ACCOUNT: Account = {
  id: '7d1f0c52-3b0a-4c5e-9a64-0f2b8f6f1a10',
  email: TEST_EMAIL,
};
export const TEST_CODE = '246810';
