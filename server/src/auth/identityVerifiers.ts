import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';

import { emailSchema, type SocialProvider } from '../../../api/schemas/auth';
import { createTextSchema } from '../../../api/schemas/text';
import { ApiError } from '../http/ApiError';

export interface SocialIdentity {
  provider: SocialProvider;
  subject: string;
  nonce: string;
  email?: string;
  /** Whether the provider guarantees that the user owns `email` today. */
  isEmailAuthoritative: boolean;
}

export interface IdentityVerifier {
  /** Checks the signature, issuer, audience and expiry. The caller checks the nonce. */
  verifyIdToken(idToken: string, nowMs: number): Promise<SocialIdentity>;
}

const claimsSchema = z.object({
  sub: createTextSchema(255).min(1),
  nonce: z.string(),
  email: emailSchema.optional(),
  // Apple sends either a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  /** The domain of a Google Workspace account. */
  hd: z.string().optional(),
});

interface ProviderSettings {
  issuers: string[];
  jwksUrl: string;
  isEmailAuthoritative: (claims: z.infer<typeof claimsSchema>) => boolean;
}

const PROVIDER_SETTINGS: Record<SocialProvider, ProviderSettings> = {
  google: {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    // Google verifies an address hosted elsewhere only once, and its owner may have changed since.
    isEmailAuthoritative: (claims) =>
      claims.email_verified &&
      (claims.hd !== undefined || claims.email?.endsWith('@gmail.com') === true),
  },
  apple: {
    issuers: ['https://appleid.apple.com'],
    jwksUrl: 'https://appleid.apple.com/auth/keys',
    isEmailAuthoritative: (claims) => claims.email_verified,
  },
};

/** Separates a failure to fetch the key set from a token that names an unknown key. */
function createKeyResolver(jwksUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(jwksUrl));
  return (header, token) =>
    resolveKey(header, token).catch((cause: unknown) => {
      if (cause instanceof errors.JWKSNoMatchingKey) throw cause;
      if (cause instanceof errors.JWKSMultipleMatchingKeys) throw cause;
      throw new ApiError('providerUnavailable', `cannot fetch ${jwksUrl}`, { cause });
    });
}

/** Returns undefined when `clientIds` is empty, which means that the provider is not configured. */
export function createIdentityVerifier(
  provider: SocialProvider,
  clientIds: string[],
  jwksUrl = PROVIDER_SETTINGS[provider].jwksUrl,
): IdentityVerifier | undefined {
  if (clientIds.length === 0) return undefined;
  const { issuers, isEmailAuthoritative } = PROVIDER_SETTINGS[provider];
  const resolveKey = createKeyResolver(jwksUrl);

  return {
    async verifyIdToken(idToken, nowMs) {
      try {
        const { payload } = await jwtVerify(idToken, resolveKey, {
          issuer: issuers,
          audience: clientIds,
          algorithms: ['RS256'],
          requiredClaims: ['exp'],
          currentDate: new Date(nowMs),
        });
        const claims = claimsSchema.parse(payload);
        return {
          provider,
          subject: claims.sub,
          nonce: claims.nonce,
          email: claims.email,
          isEmailAuthoritative: isEmailAuthoritative(claims),
        };
      } catch (cause) {
        if (cause instanceof ApiError) throw cause;
        throw new ApiError('invalidIdToken', `idToken is not a valid ${provider} ID token`, {
          field: 'idToken',
          cause,
        });
      }
    },
  };
}
