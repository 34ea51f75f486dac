import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs an executable of the `expo` package without network access, and returns its stdout. */
export function runExpoCommand(executable: 'cli' | 'autolinking', args: string[]): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${executable}`), ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}
