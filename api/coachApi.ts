import * as z from 'zod';

import type { BackendClient } from './httpClient';
import {
  COACH_TIMEOUT_MS,
  coachHistoryReplySchema,
  coachReplySchema,
  type CoachHistoryReply,
  type CoachReply,
  type CoachRequest,
  type RegenerationRequest,
} from './schemas/coach';
import { dietaryProfileReplySchema, type DietaryProfile } from './schemas/dietaryProfile';

/** Longer than the server's timeout, so that its reply or its error arrives first. */
const REPLY_TIMEOUT_MS = COACH_TIMEOUT_MS + 15_000;

export function fetchCoachHistory(
  backendClient: BackendClient,
  cursor: string | undefined,
): Promise<CoachHistoryReply> {
  const query = cursor === undefined ? '' : `?cursor=${encodeURIComponent(cursor)}`;
  return backendClient.sendRequest({
    method: 'GET',
    path: `/coach/messages${query}`,
    replySchema: coachHistoryReplySchema,
  });
}

export function postCoachMessage(
  backendClient: BackendClient,
  body: CoachRequest,
): Promise<CoachReply> {
  return backendClient.sendRequest({
    method: 'POST',
    path: '/coach/messages',
    body,
    replySchema: coachReplySchema,
    timeoutMs: REPLY_TIMEOUT_MS,
  });
}

export function postRegeneration(
  backendClient: BackendClient,
  messageId: string,
  body: RegenerationRequest,
): Promise<CoachReply> {
  return backendClient.sendRequest({
    method: 'POST',
    path: `/coach/messages/${encodeURIComponent(messageId)}/regeneration`,
    body,
    replySchema: coachReplySchema,
    timeoutMs: REPLY_TIMEOUT_MS,
  });
}

export function deleteCoachHistory(backendClient: BackendClient): Promise<void> {
  return backendClient.sendRequest({
    method: 'DELETE',
    path: '/coach/messages',
    replySchema: z.undefined(),
  });
}

/** Resolves to null until the first save. */
export async function fetchDietaryProfile(
  backendClient: BackendClient,
): Promise<DietaryProfile | null> {
  const reply = await backendClient.sendRequest({
    method: 'GET',
    path: '/dietary-profile',
    replySchema: dietaryProfileReplySchema,
  });
  return reply.dietaryProfile;
}

export async function putDietaryProfile(
  backendClient: BackendClient,
  body: DietaryProfile,
): Promise<void> {
  await backendClient.sendRequest({
    method: 'PUT',
    path: '/dietary-profile',
    body,
    replySchema: dietaryProfileReplySchema,
  });
}
