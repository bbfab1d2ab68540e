import type { FastifyRequest } from 'fastify';

import type { SocialProvider } from '../../api/schemas/auth';
import type { Clock } from '../../utils/clock';
import type { IdentityVerifier } from './auth/identityVerifiers';
import type { Mailer } from './auth/mailer';
import type { LanguageModel } from './coach/languageModel';
import type { Database } from './database/openDatabase';
import type { LogOptions } from './http/logging';

export interface ServerDependencies {
  database: Database;
  clock: Pick<Clock, 'getTimeMs'>;
  mailer: Mailer;
  /** A provider without a verifier is not offered. */
  identityVerifiers: Partial<Record<SocialProvider, IdentityVerifier>>;
  /** Without one, the coach is unavailable. */
  languageModel?: LanguageModel;
  tokenSecret: string;
  /** An absolute path. */
  mediaDirectory: string;
  /** Returns the base of media URLs, without a trailing slash. */
  getPublicUrl: (request: FastifyRequest) => string;
  /** The addresses or CIDR ranges whose X-Forwarded-For header is used. The default is none. */
  trustedProxies?: string[];
  /** How many email codes, and how many nonces, one client may request in an hour. */
  hourlyClientLimit?: number;
  log: LogOptions;
}
