import type { FastifyInstance } from 'fastify';

import { runCommand } from '../runCommand';

const IDLE_CHECK_INTERVAL_MS = 100;

/** On SIGINT or SIGTERM, stops listening and gives running requests `gracePeriodMs` to finish. */
export function closeOnSignal(server: FastifyInstance, gracePeriodMs: number): void {
  function closeServer(): void {
    // A keep-alive connection stays open after its last response unless it is closed here.
    setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    setTimeout(() => server.server.closeAllConnections(), gracePeriodMs).unref();
    runCommand(async () => {
      await server.close();
      process.exit(0);
    });
  }

  process.on('SIGINT', closeServer);
  process.on('SIGTERM', closeServer);
}
