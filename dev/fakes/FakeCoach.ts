import {
  coachRequestSchema,
  DAILY_MESSAGE_LIMIT,
  regenerationRequestSchema,
  type ChatMessage,
  type CoachQuota,
  type CoachRequest,
  type MealPlan,
} from '../../api/schemas/coach';
import { dietaryProfileSchema, type DietaryProfile } from '../../api/schemas/dietaryProfile';
import type { Clock } from '../../utils/clock';
import {
  createErrorReply,
  type FakeBackend,
  type FakeReply,
  type FakeRequest,
} from './FakeBackend';

const PAGE_EXCHANGE_COUNT = 20;

interface Exchange {
  idempotencyKey?: string;
  userMessage: ChatMessage;
  reply: ChatMessage;
}

export function buildMealPlan(name: string, ingredients: string[]): MealPlan {
  return { meals: [{ mealType: 'lunch', name, ingredients, kcal: 600 }] };
}

/** The coach and dietary-profile routes of the fake backend. */
export class FakeCoach {
  dietaryProfile: DietaryProfile | null = null;
  isAvailable = true;
  remainingMessageCount = DAILY_MESSAGE_LIMIT;
  replyText = 'Keep most of your rides easy.';
  /** The next plans, in order. After the last, every plan is free of the 14 allergens. */
  mealPlans: MealPlan[] = [];
  /** Oldest first. */
  private exchanges: Exchange[] = [];
  private exchangeCount = 0;

  constructor(
    backend: FakeBackend,
    private readonly clock: Clock,
  ) {
    backend.setRoute('GET /dietary-profile', () => ({
      status: 200,
      body: { dietaryProfile: this.dietaryProfile },
    }));
    backend.setRoute('PUT /dietary-profile', ({ body }) => {
      this.dietaryProfile = dietaryProfileSchema.parse(body);
      return { status: 200, body: { dietaryProfile: this.dietaryProfile } };
    });
    backend.setRoute('GET /coach/messages', (request) => this.listMessages(request));
    backend.setRoute('POST /coach/messages', (request) => this.answerMessage(request));
    backend.setRoute('POST /coach/messages/:id/regeneration', (request) =>
      this.regenerateMealPlan(request),
    );
    backend.setRoute('DELETE /coach/messages', () => {
      this.exchanges = [];
      return { status: 204 };
    });
  }

  /** Appends a message and its canned reply to the thread. */
  addExchange({ kind, text, sessionId, idempotencyKey }: CoachRequest): Exchange {
    this.exchangeCount += 1;
    const fields = { kind, sessionId, createdAt: new Date(this.clock.getTimeMs()).toISOString() };
    const content =
      kind === 'mealPlan'
        ? { text: '', mealPlan: this.takeMealPlan(), isRegenerated: false }
        : { text: this.replyText };
    const exchange: Exchange = {
      idempotencyKey,
      userMessage: { ...fields, id: `user-${this.exchangeCount}`, role: 'user', text },
      reply: { ...fields, ...content, id: `coach-${this.exchangeCount}`, role: 'coach' },
    };
    this.exchanges.push(exchange);
    return exchange;
  }

  private listMessages({ query }: FakeRequest): FakeReply {
    const endIndex = Number(query.get('cursor') ?? this.exchanges.length);
    const startIndex = Math.max(0, endIndex - PAGE_EXCHANGE_COUNT);
    const messages = this.exchanges
      .slice(startIndex, endIndex)
      .flatMap(({ userMessage, reply }) => [userMessage, reply])
      .reverse();
    const nextCursor = startIndex > 0 ? String(startIndex) : undefined;
    return {
      status: 200,
      body: { messages, nextCursor, quota: this.getQuota(), isAvailable: this.isAvailable },
    };
  }

  private answerMessage({ body }: FakeRequest): FakeReply {
    const request = coachRequestSchema.parse(body);
    const answeredExchange = this.exchanges.find(
      ({ idempotencyKey }) =>
        idempotencyKey !== undefined && idempotencyKey === request.idempotencyKey,
    );
    if (answeredExchange) return this.createExchangeReply(answeredExchange);
    if (!this.isAvailable) return createErrorReply(503, 'coachUnavailable');
    if (this.remainingMessageCount === 0)
      return createErrorReply(429, 'rateLimited', this.getQuota().resetsAt);
    this.remainingMessageCount -= 1;
    return this.createExchangeReply(this.addExchange(request));
  }

  private regenerateMealPlan({ route, body }: FakeRequest): FakeReply {
    regenerationRequestSchema.parse(body);
    const exchange = this.exchanges.find(({ reply }) => route.includes(`/${reply.id}/`));
    if (!exchange?.reply.mealPlan) return createErrorReply(404, 'notFound');
    if (!exchange.reply.isRegenerated) {
      exchange.reply = { ...exchange.reply, mealPlan: this.takeMealPlan(), isRegenerated: true };
    }
    return this.createExchangeReply(exchange);
  }

  private takeMealPlan(): MealPlan {
    return (
      this.mealPlans.shift() ??
      buildMealPlan('Lentil stew', ['120 g red lentils', '200 g tomatoes'])
    );
  }

  private createExchangeReply({ userMessage, reply }: Exchange): FakeReply {
    return { status: 200, body: { userMessage, reply, quota: this.getQuota() } };
  }

  private getQuota(): CoachQuota {
    const nextMidnightMs = new Date(this.clock.getTimeMs()).setUTCHours(24, 0, 0, 0);
    return {
      remainingMessageCount: this.remainingMessageCount,
      resetsAt: new Date(nextMidnightMs).toISOString(),
    };
  }
}
