import assert from 'node:assert';

import { and, eq, sql } from 'drizzle-orm';

import type { Account } from '../../../api/schemas/auth';
import type { Database } from '../database/openDatabase';
import { accountTable, socialIdentityTable } from '../database/tables';
import { ApiError } from '../http/ApiError';
import { deleteRateLimits } from '../http/rateLimits';
import type { ServerDependencies } from '../ServerDependencies';
import { deleteEmailCode } from './emailCodes';
import type { SocialIdentity } from './identityVerifiers';

/** Without `email`, it always creates an account. */
export async function findOrCreateAccount(
  database: Database,
  email: string | undefined,
): Promise<Account> {
  const [account] = await database
    .insert(accountTable)
    .values({ email })
    // DO NOTHING would return no row for an existing account.
    .onConflictDoUpdate({ target: accountTable.email, set: { email: sql`excluded.email` } })
    .returning();
  assert(account);
  return { id: account.id, email };
}

/** Finds the account by provider and subject, or else links or creates one by email address. */
export function findOrCreateSocialAccount(
  database: Database,
  { provider, subject, email, isEmailAuthoritative }: SocialIdentity,
): Promise<Account> {
  return database.transaction(async (transaction) => {
    // Serialises parallel first sign-ins of one identity.
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${subject}, 0))`);
    const [linkedAccount] = await transaction
      .select({ id: accountTable.id, email: accountTable.email })
      .from(socialIdentityTable)
      .innerJoin(accountTable, eq(accountTable.id, socialIdentityTable.accountId))
      .where(
        and(eq(socialIdentityTable.provider, provider), eq(socialIdentityTable.subject, subject)),
      );
    if (linkedAccount) return { id: linkedAccount.id, email: linkedAccount.email ?? undefined };

    // Refused whether or not the address has an account, so that the reply reveals neither.
    if (email !== undefined && !isEmailAuthoritative) {
      throw new ApiError(
        'emailNotVerified',
        `${provider} is not authoritative for the email address; sign in with an email code`,
      );
    }
    const account = await findOrCreateAccount(transaction, email);
    await transaction
      .insert(socialIdentityTable)
      .values({ provider, subject, accountId: account.id });
    return account;
  });
}

export async function deleteAccount(
  dependencies: ServerDependencies,
  accountId: string,
): Promise<void> {
  await dependencies.database.transaction(async (transaction) => {
    const [account] = await transaction
      .delete(accountTable)
      .where(eq(accountTable.id, accountId))
      .returning();

    // These rows are keyed by a hash, so the foreign keys do not cascade to them.
    const transactionDependencies = { ...dependencies, database: transaction };
    await deleteRateLimits(transactionDependencies, accountId);
    if (account?.email) {
      await deleteRateLimits(transactionDependencies, account.email);
      await deleteEmailCode(transactionDependencies, account.email);
    }
  });
}
