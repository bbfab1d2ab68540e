import {
  coachHistoryReplySchema,
  coachReplySchema,
  type CoachRequest,
} from '../../../api/schemas/coach';
import type { PromptData } from '../../src/coach/buildPrompt';
import type { SendRequest } from './createTestServer';
import type { FakeLanguageModel } from './FakeLanguageModel';

interface User {
  send: SendRequest;
}

export function postMessage(user: User, overrides: Partial<CoachRequest> = {}) {
  return user.send('POST /coach/messages', { kind: 'chat', text: 'Hello', ...overrides });
}

export async function fetchReply(user: User, overrides?: Partial<CoachRequest>) {
  return coachReplySchema.parse((await postMessage(user, overrides)).json());
}

export async function fetchHistory(user: User, cursor?: string) {
  const response = await user.send(`GET /coach/messages${cursor ? `?cursor=${cursor}` : ''}`);
  return coachHistoryReplySchema.parse(response.json());
}

export async function fetchRemainingCount(user: User) {
  return (await fetchHistory(user)).quota.remainingMessageCount;
}

export function getLastPrompt(model: FakeLanguageModel) {
  const contents = model.prompts.at(-1)!.messages.map(({ content }) => content);
  return {
    instructions: contents[0]!,
    history: contents.slice(1, -1),
    data: JSON.parse(contents.at(-1)!) as PromptData,
  };
}
