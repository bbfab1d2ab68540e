import { afterEach } from 'node:test';

const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function registerCleanup(cleanup: () => unknown): void {
  cleanups.unshift(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
});
