import {
  LogController,
  type FastifyLoggerOptions,
  type FastifyReply,
  type FastifyRequest,
  type LogLevel,
} from 'fastify';

import { ApiError } from './ApiError';

export interface LogOptions {
  level: LogLevel;
  /** The default is standard output. */
  stream?: { write(line: string): void };
}

interface SerializedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

// Libraries quote query parameters, recipients and prompts in their messages, so their errors are
// logged by class, code and stack frames only.
function serializeError(error: Error): SerializedError {
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: error instanceof ApiError ? error.message : '[redacted]',
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLoggerOptions(options: LogOptions): FastifyLoggerOptions {
  return {
    ...options,
    serializers: {
      // The query of a media URL is a credential.
      req: ({ method, url }) => ({ method, url: url.split('?')[0] }),
      err: serializeError,
    },
  };
}

/** Writes one line per request, where Fastify's default writes two. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTimeMs: Math.round(reply.elapsedTime) };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
}
