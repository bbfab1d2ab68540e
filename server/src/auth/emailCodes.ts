import { randomInt } from 'node:crypto';

import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { EMAIL_CODE_LENGTH } from '../../../api/schemas/auth';
import type { Language } from '../../../domain/preferences';
import { DAY_MS, MINUTE_MS } from '../../../utils/durations';
import { emailCodeTable } from '../database/tables';
import { ApiError } from '../http/ApiError';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../http/rateLimits';
import { calculateHash } from '../secrets';
import type { ServerDependencies } from '../ServerDependencies';
import type { Mail } from './mailer';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'tokenSecret' | 'mailer'>;

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPT_COUNT = 5;
const ADDRESS_LIMITS: RateLimit[] = [
  { name: 'emailCodesPerAddress', maxRequestCount: 5, windowMs: 15 * MINUTE_MS },
  { name: 'dailyEmailCodesPerAddress', maxRequestCount: 20, windowMs: DAY_MS },
];

const MAIL_TEMPLATES: Record<Language, (code: string) => Omit<Mail, 'to'>> = {
  en: (code) => ({
    subject: `${code} is your Stillmile code`,
    text: `Your Stillmile sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MIN} minutes.\nIf you didn't ask for it, you can ignore this email.`,
  }),
  de: (code) => ({
    subject: `${code} ist dein Stillmile-Code`,
    text: `Dein Stillmile-Anmeldecode lautet ${code}.\n\nEr gilt einmal und ${CODE_LIFETIME_MIN} Minuten lang.\nWenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.`,
  }),
  es: (code) => ({
    subject: `${code} es tu código de Stillmile`,
    text: `Tu código de acceso a Stillmile es ${code}.\n\nSirve una sola vez y caduca en ${CODE_LIFETIME_MIN} minutos.\nSi no lo has pedido, puedes ignorar este correo.`,
  }),
};

/** Mails a new code, which replaces the address's previous one. A failed mail changes nothing. */
export async function sendEmailCode(
  dependencies: Dependencies,
  email: string,
  language: Language,
): Promise<void> {
  const { database, clock, tokenSecret, mailer } = dependencies;
  for (const limit of ADDRESS_LIMITS) await consumeRateLimit(dependencies, limit, email);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  try {
    await mailer.sendMail({ to: email, ...MAIL_TEMPLATES[language](code) });
  } catch (cause) {
    for (const limit of ADDRESS_LIMITS) await refundRateLimit(dependencies, limit, email);
    throw new ApiError('mailFailed', 'the mail server did not accept the message', { cause });
  }

  const values = {
    codeHash: calculateHash(tokenSecret, 'emailCode', `${email}:${code}`),
    attemptCount: 0,
    expiresAt: new Date(clock.getTimeMs() + CODE_LIFETIME_MIN * MINUTE_MS),
  };
  await database
    .insert(emailCodeTable)
    .values({ emailHash: calculateHash(tokenSecret, 'email', email), ...values })
    .onConflictDoUpdate({ target: emailCodeTable.emailHash, set: values });
}

/** Returns whether `code` is valid for `email`. A valid code is deleted. */
export async function consumeEmailCode(
  { database, clock, tokenSecret }: Dependencies,
  email: string,
  code: string,
): Promise<boolean> {
  const matchesEmail = eq(emailCodeTable.emailHash, calculateHash(tokenSecret, 'email', email));
  // The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
  const attempt = await database
    .update(emailCodeTable)
    .set({ attemptCount: sql`${emailCodeTable.attemptCount} + 1` })
    .where(
      and(
        matchesEmail,
        lt(emailCodeTable.attemptCount, MAX_ATTEMPT_COUNT),
        gt(emailCodeTable.expiresAt, new Date(clock.getTimeMs())),
      ),
    );
  if (attempt.rowCount === 0) return false;

  const codeHash = calculateHash(tokenSecret, 'emailCode', `${email}:${code}`);
  const deletion = await database
    .delete(emailCodeTable)
    .where(and(matchesEmail, eq(emailCodeTable.codeHash, codeHash)));
  return deletion.rowCount === 1;
}

export async function deleteEmailCode(
  { database, tokenSecret }: Dependencies,
  email: string,
): Promise<void> {
  await database
    .delete(emailCodeTable)
    .where(eq(emailCodeTable.emailHash, calculateHash(tokenSecret, 'email', email)));
}
