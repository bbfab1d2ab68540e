import * as z from 'zod';

import { LANGUAGES } from '../../domain/preferences';

export const EMAIL_CODE_LENGTH = 6;

export const SOCIAL_PROVIDERS = ['google', 'apple'] as const;
export type SocialProvider = (typeof SOCIAL_PROVIDERS)[number];

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** GET /auth/providers */
export const providersReplySchema = z.object({ providers: z.array(z.string()) });

/** POST /auth/email-codes, which replies 204. */
export const emailCodeRequestSchema = z.object({
  email: emailSchema,
  /** The language of the email. The default is English. */
  language: z.enum(LANGUAGES).optional(),
});

/** POST /auth/nonces */
export const nonceReplySchema = z.object({ nonce: z.string() });

/** POST /auth/sign-in */
export const signInRequestSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('email'),
    email: emailSchema,
    code: z.string().trim().length(EMAIL_CODE_LENGTH).regex(/^\d+$/),
  }),
  z.object({
    provider: z.enum(SOCIAL_PROVIDERS),
    idToken: z.string().min(1).max(8192),
    nonce: z.string().min(1).max(256),
  }),
]);
export type SignInRequest = z.infer<typeof signInRequestSchema>;

/** POST /auth/refresh */
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInReplySchema = tokenPairSchema.extend({
  account: z.object({ id: z.uuid(), email: z.string().optional() }),
});
export type SignInReply = z.infer<typeof signInReplySchema>;
export type Account = SignInReply['account'];
