import { sql } from 'drizzle-orm';
import Fastify, { type FastifyError } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { MINUTE_MS } from '../../utils/durations';
import { registerAccountRoutes, registerSignInRoutes } from './auth/authRoutes';
import { requireBearerToken } from './auth/requireBearerToken';
import { registerCoachRoutes } from './coach/coachRoutes';
import { deleteExpiredRows } from './database/deleteExpiredRows';
import { ApiError } from './http/ApiError';
import type { ApiServer } from './http/ApiServer';
import { createLoggerOptions, RequestLogController } from './http/logging';
import { sendError } from './http/sendError';
import { registerProfileRoutes } from './profile/profileRoutes';
import type { ServerDependencies } from './ServerDependencies';
import { registerMediaRoutes } from './videos/mediaRoutes';
import { registerVideoRoutes } from './videos/videoRoutes';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;
const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

const SECURITY_HEADERS = {
  // Keeps tokens and health data out of HTTP caches. A media reply sets its own value.
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** Many clients send `Content-Type: application/json` on every request, with or without a body. */
function allowEmptyJsonBody(server: ApiServer): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
}

function registerHealthRoute(server: ApiServer, { database }: ServerDependencies): void {
  server.get('/health', { logLevel: 'warn' }, async () => {
    await database.execute(sql`SELECT 1`).catch((cause: unknown) => {
      throw new ApiError('internalError', 'PostgreSQL is unreachable', { statusCode: 503, cause });
    });
    return { status: 'ok' };
  });
}

function scheduleCleanup(server: ApiServer, { database, clock }: ServerDependencies): void {
  const timer = setInterval(() => {
    deleteExpiredRows(database, clock.getTimeMs()).catch((error: unknown) => {
      server.log.error({ err: error }, 'deleteExpiredRows failed');
    });
  }, CLEANUP_INTERVAL_MS);
  server.addHook('onClose', () => clearInterval(timer));
}

export function buildServer(dependencies: ServerDependencies): ApiServer {
  const { clock, log, trustedProxies = [] } = dependencies;
  const server = Fastify({
    logger: createLoggerOptions(log),
    logController: new RequestLogController(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: trustedProxies,
    frameworkErrors: (error, _request, reply) => sendError(reply, error, clock.getTimeMs()),
  }).withTypeProvider<ZodTypeProvider>();

  allowEmptyJsonBody(server);
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler<FastifyError | ApiError>((error, _request, reply) =>
    sendError(reply, error, clock.getTimeMs()),
  );
  server.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'no resource matches the method and path');
  });
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });

  server.register((publicScope: ApiServer, _options, done) => {
    registerHealthRoute(publicScope, dependencies);
    registerSignInRoutes(publicScope, dependencies);
    registerMediaRoutes(publicScope, dependencies);
    done();
  });
  server.register((accountScope: ApiServer, _options, done) => {
    requireBearerToken(accountScope, dependencies);
    registerAccountRoutes(accountScope, dependencies);
    registerProfileRoutes(accountScope, dependencies);
    registerVideoRoutes(accountScope, dependencies);
    registerCoachRoutes(accountScope, dependencies);
    done();
  });
  scheduleCleanup(server, dependencies);
  return server;
}
