import {
  deleteCoachHistory,
  fetchCoachHistory,
  postCoachMessage,
  postRegeneration,
} from '../../api/coachApi';
import type { BackendClient } from '../../api/httpClient';
import {
  sessionSummarySchema,
  type CoachHistoryReply,
  type CoachReply,
  type MessageKind,
} from '../../api/schemas/coach';
import { findMealPlanAllergens } from '../../domain/coach/replyAllergens';
import type { Session } from '../../domain/session/types';
import type { AccountContext } from '../AccountContext';

/** The limit of `regenerationRequestSchema`. */
const MAX_REJECTED_TERM_COUNT = 50;

export interface OutgoingMessage {
  kind: MessageKind;
  text: string;
  /** The workout to review. Only its id and its totals are sent. */
  session?: Session;
}

type CoachClientOptions = Pick<AccountContext, 'createId' | 'preferences'> & {
  backendClient: BackendClient;
};

export class CoachClient {
  /** The server may have answered a request whose reply was lost, so a retry reuses its key. */
  private unansweredRequest?: { fingerprint: string; idempotencyKey: string };

  constructor(private readonly options: CoachClientOptions) {}

  loadHistory(cursor: string | undefined): Promise<CoachHistoryReply> {
    return fetchCoachHistory(this.options.backendClient, cursor);
  }

  async clearHistory(): Promise<void> {
    await deleteCoachHistory(this.options.backendClient);
    this.unansweredRequest = undefined;
  }

  /**
   * A meal plan that conflicts with `allergies` is regenerated once. The result can still conflict,
   * so every plan is checked again when it is displayed.
   */
  async sendMessage(
    { kind, text, session }: OutgoingMessage,
    allergies: readonly string[],
  ): Promise<CoachReply> {
    const { backendClient, createId, preferences } = this.options;
    const fingerprint = JSON.stringify([kind, text, session?.id]);
    if (this.unansweredRequest?.fingerprint !== fingerprint) {
      this.unansweredRequest = { fingerprint, idempotencyKey: createId() };
    }
    const exchange = await postCoachMessage(backendClient, {
      kind,
      text,
      sessionId: session?.id,
      sessionSummary: session && sessionSummarySchema.parse(session),
      language: preferences.getState().language,
      idempotencyKey: this.unansweredRequest.idempotencyKey,
    });
    this.unansweredRequest = undefined;
    return this.regenerateRejectedPlan(exchange, allergies);
  }

  private async regenerateRejectedPlan(
    exchange: CoachReply,
    allergies: readonly string[],
  ): Promise<CoachReply> {
    const { id, mealPlan, isRegenerated } = exchange.reply;
    if (!mealPlan || isRegenerated) return exchange;
    const terms = findMealPlanAllergens(mealPlan, allergies).map(({ term }) => term);
    if (terms.length === 0) return exchange;

    const rejectedTerms = [...new Set(terms)].slice(0, MAX_REJECTED_TERM_COUNT);
    // After a failure the first plan stays in the thread, where it is displayed as rejected.
    return postRegeneration(this.options.backendClient, id, { rejectedTerms }).catch(
      () => exchange,
    );
  }
}
