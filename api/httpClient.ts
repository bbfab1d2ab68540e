import type * as z from 'zod';

import { awaitWithTimeout, type Clock } from '../utils/clock';
import { parseJson } from '../utils/parseJson';
import { ApiError, NetworkError } from './errors';
import { errorReplySchema } from './schemas/errors';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest<Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
  /** `z.undefined()` for a reply without a body. */
  replySchema: z.ZodType<Reply>;
  timeoutMs?: number;
}

export interface HttpClient {
  /** Rejects with `NetworkError` or `ApiError`. */
  sendRequest<Reply>(request: ApiRequest<Reply>, accessToken?: string): Promise<Reply>;
}

/** Sends requests as the signed-in account. */
export interface BackendClient {
  sendRequest<Reply>(request: ApiRequest<Reply>): Promise<Reply>;
}

export type Fetch = (url: string, init: RequestInit) => Promise<Pick<Response, 'status' | 'text'>>;

export function createHttpClient(baseUrl: string, fetch: Fetch, clock: Clock): HttpClient {
  async function fetchReply(
    { method, path, body }: ApiRequest<unknown>,
    accessToken: string | undefined,
    signal: AbortSignal,
  ): Promise<{ status: number; text: string }> {
    const headers: Record<string, string> = {};
    if (body) headers['content-type'] = 'application/json';
    if (accessToken) headers.authorization = `Bearer ${accessToken}`;
    const response = await fetch(baseUrl + path, {
      method,
      headers,
      body: body && JSON.stringify(body),
      signal,
    });
    return { status: response.status, text: await response.text() };
  }

  return {
    async sendRequest(request, accessToken) {
      const { method, path, replySchema, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
      const abortController = new AbortController();
      const { status, text } = await awaitWithTimeout(
        clock,
        fetchReply(request, accessToken, abortController.signal),
        timeoutMs,
      ).catch((cause: unknown) => {
        abortController.abort();
        throw new NetworkError(`${method} ${path} received no reply`, { cause });
      });

      if (status >= 400)
        throw new ApiError(status, errorReplySchema.safeParse(parseJson(text)).data);

      // A captive portal answers 200 with its own page.
      const reply = replySchema.safeParse(text === '' ? undefined : (parseJson(text) ?? text));
      if (!reply.success) {
        throw new NetworkError(`${method} ${path} received an invalid reply`, {
          cause: reply.error,
        });
      }
      return reply.data;
    },
  };
}
