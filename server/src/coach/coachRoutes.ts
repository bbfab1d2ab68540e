import * as z from 'zod';

import {
  coachHistoryQuerySchema,
  coachRequestSchema,
  regenerationRequestSchema,
  type ChatMessage,
  type CoachHistoryReply,
  type CoachReply,
} from '../../../api/schemas/coach';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import type { ServerDependencies } from '../ServerDependencies';
import { CoachService } from './CoachService';
import { getQuota } from './dailyLimit';
import { deleteExchanges, listExchanges, type Exchange } from './exchangeRepository';

const PAGE_EXCHANGE_COUNT = 20;

function convertToMessages(exchange: Exchange): { userMessage: ChatMessage; reply: ChatMessage } {
  const sharedFields = {
    kind: exchange.kind,
    sessionId: exchange.sessionId ?? undefined,
    createdAt: exchange.createdAt.toISOString(),
  };
  return {
    userMessage: {
      id: exchange.userMessageId,
      role: 'user',
      text: exchange.userText,
      ...sharedFields,
    },
    reply: {
      id: exchange.replyId,
      role: 'coach',
      text: exchange.replyText,
      mealPlan: exchange.mealPlan ?? undefined,
      isRegenerated: exchange.mealPlan ? exchange.isRegenerated : undefined,
      ...sharedFields,
    },
  };
}

export function registerCoachRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { database, clock, languageModel } = dependencies;
  const coach = new CoachService(dependencies);

  async function buildCoachReply(exchange: Exchange): Promise<CoachReply> {
    const quota = await getQuota(database, exchange.accountId, clock.getTimeMs());
    return { ...convertToMessages(exchange), quota };
  }

  server.post(
    '/coach/messages',
    { schema: { body: coachRequestSchema } },
    async ({ accountId, body }) => buildCoachReply(await coach.answerMessage(accountId, body)),
  );

  server.post(
    '/coach/messages/:id/regeneration',
    { schema: { params: z.object({ id: z.uuid() }), body: regenerationRequestSchema } },
    async ({ accountId, params, body }) => {
      const exchange = await coach.regenerateMealPlan(accountId, params.id, body.rejectedTerms);
      if (!exchange) throw new ApiError('notFound', `meal plan ${params.id} does not exist`);
      return buildCoachReply(exchange);
    },
  );

  server.get(
    '/coach/messages',
    { schema: { querystring: coachHistoryQuerySchema } },
    async ({ accountId, query }): Promise<CoachHistoryReply> => {
      const cursor = query.cursor === undefined ? undefined : Number(query.cursor);
      // The extra row shows whether an older page exists.
      const exchanges = await listExchanges(database, accountId, PAGE_EXCHANGE_COUNT + 1, cursor);
      const page = exchanges.slice(0, PAGE_EXCHANGE_COUNT);
      const hasOlderPage = exchanges.length > page.length;
      return {
        messages: page
          .map(convertToMessages)
          .flatMap(({ reply, userMessage }) => [reply, userMessage]),
        nextCursor: hasOlderPage ? page.at(-1)?.sequenceNumber.toString() : undefined,
        quota: await getQuota(database, accountId, clock.getTimeMs()),
        isAvailable: languageModel !== undefined,
      };
    },
  );

  server.delete('/coach/messages', async ({ accountId }, reply) => {
    await deleteExchanges(database, accountId);
    return reply.code(204).send();
  });
}
