import * as z from 'zod';

import { MACHINE_KINDS } from '../../domain/machine';
import { LANGUAGES } from '../../domain/preferences';
import { createTextSchema } from './text';

export const MAX_MESSAGE_LENGTH = 2000;
export const DAILY_MESSAGE_LIMIT = 30;
/** The server's timeout for one model call. A client's request timeout must be longer. */
export const COACH_TIMEOUT_MS = 60_000;

export const MESSAGE_KINDS = ['chat', 'mealPlan', 'feedback'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const MEAL_TYPES = ['breakfast', 'lunch', 'snack', 'dinner'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

const mealSchema = z.object({
  mealType: z.enum(MEAL_TYPES),
  name: createTextSchema(120).min(1),
  /** Each entry is one food with its amount, such as "60 g rolled oats". */
  ingredients: z.array(createTextSchema(120).min(1)).min(1).max(20),
  kcal: z.int().min(1).max(3000),
});
export type Meal = z.infer<typeof mealSchema>;

/** One day of meals. The server does not check it for allergens: the app does. */
export const mealPlanSchema = z.object({ meals: z.array(mealSchema).min(1).max(8) });
export type MealPlan = z.infer<typeof mealPlanSchema>;

const durationSchema = z.int().min(0).max(1_000_000);
const metricSchema = z.number().min(0).max(100_000);

/** The totals of one workout. Parsing a `Session` yields one, because other keys are dropped. */
export const sessionSummarySchema = z.object({
  machineKind: z.enum(MACHINE_KINDS),
  durationS: durationSchema,
  distanceM: z.number().min(0).max(100_000_000),
  kcal: metricSchema,
  localDate: z.iso.date().optional(),
  avgSpeedKmh: metricSchema.optional(),
  avgPowerW: metricSchema.optional(),
  avgCadence: metricSchema.optional(),
  avgHr: metricSchema.optional(),
  maxHr: metricSchema.optional(),
  /** Seconds in Z1 to Z5. */
  zoneDurationsS: z.array(durationSchema).length(5).readonly().optional(),
  rivalsBeaten: metricSchema.int().optional(),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

/**
 * The body of POST /coach/messages. The route fails with 429 `rateLimited` and `retryAt`,
 * 502 `coachFailed` or 503 `coachUnavailable`; none of these counts toward the daily limit.
 */
export const coachRequestSchema = z
  .object({
    kind: z.enum(MESSAGE_KINDS),
    /** May be empty for `mealPlan` and `feedback`. */
    text: createTextSchema(MAX_MESSAGE_LENGTH),
    sessionId: createTextSchema(128).min(1).optional(),
    /** Sent to the model for `feedback`, and not stored. */
    sessionSummary: sessionSummarySchema.optional(),
    /** The language of the reply. The default is English. */
    language: z.enum(LANGUAGES).optional(),
    /**
     * A retry with the same key returns the first reply and counts once. An answered key with
     * another `text`, `kind` or `sessionId` gets 409, so edited text needs a new key.
     */
    idempotencyKey: createTextSchema(128).min(1).optional(),
  })
  .refine(({ kind, text }) => kind !== 'chat' || text !== '', {
    path: ['text'],
    error: 'must not be empty when kind is chat',
  });
export type CoachRequest = z.infer<typeof coachRequestSchema>;

const chatMessageSchema = z.object({
  id: z.string(),
  role: z.enum(['user', 'coach']),
  kind: z.enum(MESSAGE_KINDS),
  /** A coach's text may contain Markdown. It is empty when `mealPlan` is present. */
  text: z.string(),
  /** Present in the coach's message of kind `mealPlan`. */
  mealPlan: mealPlanSchema.optional(),
  /** Present with `mealPlan`: whether the plan has used its one regeneration. */
  isRegenerated: z.boolean().optional(),
  sessionId: z.string().optional(),
  createdAt: z.iso.datetime(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

const coachQuotaSchema = z.object({
  remainingMessageCount: z.int(),
  /** The next midnight UTC. */
  resetsAt: z.iso.datetime(),
});
export type CoachQuota = z.infer<typeof coachQuotaSchema>;

/** The reply of POST /coach/messages and POST /coach/messages/:id/regeneration. */
export const coachReplySchema = z.object({
  userMessage: chatMessageSchema,
  reply: chatMessageSchema,
  quota: coachQuotaSchema,
});
export type CoachReply = z.infer<typeof coachReplySchema>;

/**
 * The body of POST /coach/messages/:id/regeneration, where `id` is the coach's meal-plan message.
 * The new plan replaces the old one under the same id and does not count toward the daily limit.
 * A repeated request returns that plan without a model call, or 409 while the first is running.
 */
export const regenerationRequestSchema = z.object({
  /** The foods that the allergen check found, such as "satay". */
  rejectedTerms: z.array(createTextSchema(120).min(1)).max(50),
});
export type RegenerationRequest = z.infer<typeof regenerationRequestSchema>;

/** The query of GET /coach/messages. DELETE /coach/messages clears the thread and replies 204. */
export const coachHistoryQuerySchema = z.object({
  /** The `nextCursor` of the previous page. */
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'must be the nextCursor of a previous page')
    .optional(),
});

/** The reply of GET /coach/messages. */
export const coachHistoryReplySchema = z.object({
  /** Up to 40 messages, newest first. A page never separates a message from its reply. */
  messages: z.array(chatMessageSchema),
  /** Absent on the oldest page. */
  nextCursor: z.string().optional(),
  quota: coachQuotaSchema,
  /** False when the server has no language model. */
  isAvailable: z.boolean(),
});
export type CoachHistoryReply = z.infer<typeof coachHistoryReplySchema>;
