import * as z from 'zod';

import type { HttpClient } from './httpClient';
import {
  nonceReplySchema,
  providersReplySchema,
  signInReplySchema,
  tokenPairSchema,
  type SignInReply,
  type SignInRequest,
  type TokenPair,
} from './schemas/auth';

/** The calls that need no access token. */
export interface AuthClient {
  listProviders(): Promise<string[]>;
  requestEmailCode(email: string, language: string): Promise<void>;
  createNonce(): Promise<string>;
  signIn(request: SignInRequest): Promise<SignInReply>;
  refreshTokens(refreshToken: string): Promise<TokenPair>;
}

export function createAuthClient(httpClient: HttpClient): AuthClient {
  return {
    async listProviders() {
      const reply = await httpClient.sendRequest({
        method: 'GET',
        path: '/auth/providers',
        replySchema: providersReplySchema,
      });
      return reply.providers;
    },
    requestEmailCode: (email, language) =>
      httpClient.sendRequest({
        method: 'POST',
        path: '/auth/email-codes',
        body: { email, language },
        replySchema: z.undefined(),
      }),
    async createNonce() {
      const reply = await httpClient.sendRequest({
        method: 'POST',
        path: '/auth/nonces',
        replySchema: nonceReplySchema,
      });
      return reply.nonce;
    },
    signIn: (body) =>
      httpClient.sendRequest({
        method: 'POST',
        path: '/auth/sign-in',
        body,
        replySchema: signInReplySchema,
      }),
    refreshTokens: (refreshToken) =>
      httpClient.sendRequest({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken },
        replySchema: tokenPairSchema,
      }),
  };
}
