import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { CoachRequest } from '../../../api/schemas/coach';
import type { Profile } from '../../../domain/profile';
import { HOUR_MS } from '../../../utils/durations';
import { ApiError } from '../http/ApiError';
import { consumeRateLimit, type RateLimit } from '../http/rateLimits';
import { ProfileRepository } from '../profile/ProfileRepository';
import type { ServerDependencies } from '../ServerDependencies';
import { buildPrompt, type PromptData } from './buildPrompt';
import {
  confirmReservation,
  PENDING_CALL_TIMEOUT_MS,
  releaseReservation,
  reserveMessage,
  type ReservationResult,
} from './dailyLimit';
import {
  acquireRegenerationLock,
  findExchange,
  insertExchange,
  listExchanges,
  updateExchange,
  type Exchange,
} from './exchangeRepository';
import { parseReply, type ReplyContent } from './parseReply';

const PROMPT_EXCHANGE_COUNT = 6;
const PENDING_POLL_INTERVAL_MS = 500;
// Failed calls are outside the daily limit, so this bounds the load that one account can cause.
const MODEL_CALL_LIMIT: RateLimit = {
  name: 'modelCallsPerAccount',
  maxRequestCount: 120,
  windowMs: HOUR_MS,
};

function replaceBirthYearWithAge(
  { birthYear, ...profile }: Profile,
  nowMs: number,
): PromptData['profile'] {
  return { ageYears: new Date(nowMs).getUTCFullYear() - birthYear, ...profile };
}

function isSameRequest(exchange: Exchange, { kind, text, sessionId }: CoachRequest): boolean {
  return (
    exchange.kind === kind &&
    exchange.userText === text &&
    exchange.sessionId === (sessionId ?? null)
  );
}

/** No transaction or connection is held during a model call. */
export class CoachService {
  private readonly profiles: ProfileRepository;

  constructor(private readonly dependencies: ServerDependencies) {
    this.profiles = new ProfileRepository(dependencies.database);
  }

  /** Stores the message with its reply. After a failure, nothing is stored or counted. */
  async answerMessage(accountId: string, request: CoachRequest): Promise<Exchange> {
    const { database, clock } = this.dependencies;
    const { kind, text, sessionId, language = 'en', idempotencyKey = randomUUID() } = request;

    const result = await this.waitForReservation(accountId, idempotencyKey);
    if (result.status === 'answered') {
      if (isSameRequest(result.exchange, request)) return result.exchange;
      throw new ApiError('conflict', 'idempotencyKey belongs to a different message', {
        field: 'idempotencyKey',
      });
    }

    try {
      const content = await this.generateReply(accountId, {
        kind,
        language,
        sessionSummary: kind === 'feedback' ? request.sessionSummary : undefined,
        message: text,
      });
      return await database.transaction(async (transaction) => {
        const exchange = await insertExchange(transaction, {
          ...content,
          accountId,
          idempotencyKey,
          kind,
          language,
          sessionId,
          userText: text,
          createdAt: new Date(clock.getTimeMs()),
        });
        await confirmReservation(transaction, result.reservationId);
        return exchange;
      });
    } catch (error) {
      await releaseReservation(database, result.reservationId);
      throw error;
    }
  }

  /**
   * Replaces the plan once; a failed call leaves that one regeneration available. Returns undefined
   * if `replyId` is not one of the account's meal plans.
   */
  async regenerateMealPlan(
    accountId: string,
    replyId: string,
    rejectedTerms: string[],
  ): Promise<Exchange | undefined> {
    const { database, clock } = this.dependencies;
    const exchange = await findExchange(database, accountId, 'replyId', replyId);
    if (!exchange?.mealPlan) return undefined;
    if (exchange.isRegenerated) return exchange;

    const nowMs = clock.getTimeMs();
    if (!(await acquireRegenerationLock(database, replyId, nowMs, PENDING_CALL_TIMEOUT_MS))) {
      throw new ApiError('conflict', `meal plan ${replyId} is already being regenerated`);
    }
    try {
      const { kind, language, userText, sequenceNumber } = exchange;
      const data = { kind, language, rejectedTerms, message: userText };
      const content = await this.generateReply(accountId, data, sequenceNumber);
      return await updateExchange(database, replyId, { ...content, isRegenerated: true });
    } finally {
      await updateExchange(database, replyId, { regenerationLockExpiresAt: null });
    }
  }

  /** A retry that arrives while the first attempt runs, on any instance, waits for its outcome. */
  private async waitForReservation(
    accountId: string,
    idempotencyKey: string,
  ): Promise<Exclude<ReservationResult, { status: 'pending' }>> {
    const { database, clock } = this.dependencies;
    for (;;) {
      const result = await reserveMessage(database, accountId, idempotencyKey, clock.getTimeMs());
      if (result.status !== 'pending') return result;
      await sleep(PENDING_POLL_INTERVAL_MS);
    }
  }

  private async generateReply(
    accountId: string,
    requestData: Omit<PromptData, 'profile' | 'dietaryProfile'>,
    beforeSequenceNumber?: number,
  ): Promise<ReplyContent> {
    const { database, clock, languageModel } = this.dependencies;
    if (!languageModel) {
      throw new ApiError('coachUnavailable', 'the coach is unavailable: no model is configured');
    }
    await consumeRateLimit(this.dependencies, MODEL_CALL_LIMIT, accountId);

    const [profile, dietaryProfile, recentExchanges] = await Promise.all([
      this.profiles.findProfile(accountId),
      this.profiles.findDietaryProfile(accountId),
      listExchanges(database, accountId, PROMPT_EXCHANGE_COUNT, beforeSequenceNumber),
    ]);
    const data: PromptData = {
      profile: profile && replaceBirthYearWithAge(profile, clock.getTimeMs()),
      dietaryProfile,
      ...requestData,
    };
    const modelText = await languageModel.generateText(buildPrompt(data, recentExchanges));
    return parseReply(data.kind, modelText);
  }
}
