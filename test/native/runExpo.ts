import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs the Expo CLI without network access or prompts, and throws if it fails. */
export function runExpo(directory: string, args: string[], env: Record<string, string> = {}) {
  execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin/expo'), args, {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
}

/** The directory is removed when the process exits. */
export function createOutputDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'stillmile-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
