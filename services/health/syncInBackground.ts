import type { AccountManager } from '../account/AccountManager';

/** The system can start the process for this alone, so it first waits for the stored account. */
export async function syncInBackground(accountManager: AccountManager): Promise<void> {
  await accountManager.restoreAccount();
  await accountManager.getAccountServices()?.syncPendingData();
}
