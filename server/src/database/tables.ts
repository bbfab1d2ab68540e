import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { SOCIAL_PROVIDERS } from '../../../api/schemas/auth';
import { MESSAGE_KINDS, type MealPlan } from '../../../api/schemas/coach';
import { LANGUAGES } from '../../../domain/preferences';
import { SEXES, UNIT_SYSTEMS } from '../../../domain/profile';

const WITH_TIME_ZONE = { withTimezone: true } as const;
const CASCADE = { onDelete: 'cascade' } as const;

export const accountTable = pgTable('account', {
  id: uuid().primaryKey().defaultRandom(),
  /** Null when the identity provider shared no address. */
  email: text().unique(),
  createdAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
});

/** Deleting an account deletes its rows in every table that has this column. */
const accountIdColumn = {
  accountId: uuid()
    .notNull()
    .references(() => accountTable.id, CASCADE),
};

/** `deleteExpiredRows` covers every table that has this column. */
const expiresAtColumn = { expiresAt: timestamp(WITH_TIME_ZONE).notNull() };

export const socialIdentityTable = pgTable(
  'social_identity',
  {
    provider: text({ enum: SOCIAL_PROVIDERS }).notNull(),
    subject: text().notNull(),
    ...accountIdColumn,
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index().on(table.accountId),
  ],
);

/** One sign-in on one device. */
export const authSessionTable = pgTable(
  'auth_session',
  {
    id: uuid().primaryKey(),
    ...accountIdColumn,
    /** The generation of the newest refresh token. */
    generation: integer().notNull(),
    ...expiresAtColumn,
  },
  (table) => [index().on(table.accountId), index().on(table.expiresAt)],
);

const tokenColumns = {
  tokenHash: text().primaryKey(),
  authSessionId: uuid()
    .notNull()
    .references(() => authSessionTable.id, CASCADE),
  ...expiresAtColumn,
};

export const accessTokenTable = pgTable('access_token', tokenColumns, (table) => [
  index().on(table.authSessionId),
]);

export const refreshTokenTable = pgTable(
  'refresh_token',
  { ...tokenColumns, generation: integer().notNull() },
  (table) => [index().on(table.authSessionId), index().on(table.expiresAt)],
);

export const emailCodeTable = pgTable('email_code', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  ...expiresAtColumn,
});

export const nonceTable = pgTable('nonce', { nonceHash: text().primaryKey(), ...expiresAtColumn });

export const rateLimitTable = pgTable(
  'rate_limit',
  {
    /** The hash of an email address, a client address or an account id. */
    subjectHash: text().notNull(),
    name: text().notNull(),
    requestCount: integer().notNull(),
    ...expiresAtColumn,
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.name] })],
);

export const profileTable = pgTable(
  'profile',
  {
    ...accountIdColumn,
    birthYear: integer().notNull(),
    sex: text({ enum: SEXES }).notNull(),
    heightCm: doublePrecision().notNull(),
    weightKg: doublePrecision().notNull(),
    goalWeightKg: doublePrecision(),
    maxHr: integer().notNull(),
    restingHr: integer(),
    thresholdPowerW: integer(),
    units: text({ enum: UNIT_SYSTEMS }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId] })],
);

export const dietaryProfileTable = pgTable(
  'dietary_profile',
  {
    ...accountIdColumn,
    allergies: text().array().notNull(),
    preferences: text().array().notNull(),
    notes: text(),
  },
  (table) => [primaryKey({ columns: [table.accountId] })],
);

export const videoTable = pgTable('video', {
  id: text().primaryKey(),
  title: text().notNull(),
  coach: text().notNull(),
  category: text().notNull(),
  durationS: integer().notNull(),
  mediaKey: text().notNull(),
  thumbKey: text().notNull(),
  featured: boolean().notNull(),
  releasedAt: timestamp(WITH_TIME_ZONE).notNull(),
  /** False once a catalog omits the video. The row stays, so that saved positions survive. */
  isListed: boolean().notNull(),
});

export const videoProgressTable = pgTable(
  'video_progress',
  {
    ...accountIdColumn,
    videoId: text()
      .notNull()
      .references(() => videoTable.id),
    positionS: integer().notNull(),
    updatedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.videoId] })],
);

/** A user's message and the coach's reply to it. */
export const coachExchangeTable = pgTable(
  'coach_exchange',
  {
    replyId: uuid().primaryKey().defaultRandom(),
    userMessageId: uuid().notNull().defaultRandom(),
    ...accountIdColumn,
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    idempotencyKey: text().notNull(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    sessionId: text(),
    userText: text().notNull(),
    replyText: text().notNull(),
    mealPlan: jsonb().$type<MealPlan>(),
    isRegenerated: boolean().notNull().default(false),
    /** Set while a regeneration runs. It expires in case the instance dies. */
    regenerationLockExpiresAt: timestamp(WITH_TIME_ZONE),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    index().on(table.accountId, table.sequenceNumber),
    uniqueIndex().on(table.accountId, table.idempotencyKey),
  ],
);

/**
 * One unit of the daily limit, held until `expiresAt`. A pending reservation expires shortly after
 * the model's timeout, so a message that is lost with its instance does not count.
 */
export const coachReservationTable = pgTable(
  'coach_reservation',
  {
    id: uuid().primaryKey(),
    ...accountIdColumn,
    /** The request's idempotency key while the model call runs, and null afterwards. */
    pendingIdempotencyKey: text(),
    /** The end of the UTC day that the message counts toward. */
    resetsAt: timestamp(WITH_TIME_ZONE).notNull(),
    ...expiresAtColumn,
  },
  (table) => [index().on(table.accountId)],
);
