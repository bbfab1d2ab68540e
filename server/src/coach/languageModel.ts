import OpenAI from 'openai';
import * as z from 'zod';

import { COACH_TIMEOUT_MS } from '../../../api/schemas/coach';
import { ApiError } from '../http/ApiError';

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface Prompt {
  messages: PromptMessage[];
  /** The JSON Schema that the reply must follow. Without it, the reply is prose. */
  replySchema?: Record<string, unknown>;
}

export interface LanguageModel {
  /** Rejects with `coachFailed` unless the model returns a complete reply in time. */
  generateText(prompt: Prompt): Promise<string>;
}

interface LanguageModelConfig {
  COACH_BASE_URL?: string;
  COACH_MODEL: string;
  COACH_API_KEY?: string;
}

const MAX_REPLY_TOKEN_COUNT = 2048;
const CUT_OFF_FINISH_REASONS = ['length', 'content_filter'];

// The client does not validate replies, and compatible servers vary.
const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().trim().min(1) }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

function readCompletionText(completion: unknown): string {
  const result = completionSchema.safeParse(completion);
  if (!result.success) throw new ApiError('coachFailed', 'the language model returned no text');

  const [{ finish_reason: finishReason, message }] = result.data.choices;
  if (finishReason && CUT_OFF_FINISH_REASONS.includes(finishReason)) {
    throw new ApiError('coachFailed', `the reply was cut off with finish_reason ${finishReason}`);
  }
  return message.content;
}

/** A client for an OpenAI-compatible server, or undefined without `COACH_BASE_URL`. */
export function createLanguageModel(
  config: LanguageModelConfig,
  timeoutMs = COACH_TIMEOUT_MS,
): LanguageModel | undefined {
  if (config.COACH_BASE_URL === undefined) return undefined;
  // Explicit values keep the client from reading the OPENAI_* environment variables.
  const client = new OpenAI({
    baseURL: config.COACH_BASE_URL,
    apiKey: config.COACH_API_KEY ?? 'none',
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
  });

  return {
    async generateText({ messages, replySchema }) {
      // The client's `timeout` option ends at the response headers. A signal covers the body too.
      const signal = AbortSignal.timeout(timeoutMs);
      const request: OpenAI.ChatCompletionCreateParamsNonStreaming = {
        model: config.COACH_MODEL,
        messages,
        max_completion_tokens: MAX_REPLY_TOKEN_COUNT,
        response_format: replySchema && {
          type: 'json_schema',
          json_schema: { name: 'reply', schema: replySchema },
        },
      };
      const completion = await client.chat.completions
        .create(request, { signal })
        .catch((cause: unknown) => {
          const problem = signal.aborted ? `timed out after ${timeoutMs} ms` : 'failed';
          throw new ApiError('coachFailed', `the language model request ${problem}`, { cause });
        });
      return readCompletionText(completion);
    },
  };
}
