import { logFailure } from '@/lib/logger';

/** Returns `error.code` if it is a symbolic name. It has no digits, so it holds no heart value. */
export function getErrorCode(error: unknown): string | null {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return typeof code === 'string' && /^[A-Z_]+$/.test(code) ? code : null;
}

/** Logs the code or type of `error` but not its message, which may quote a reading or a packet. */
export function logRedactedFailure(operation: string, error: unknown): void {
  logFailure(operation, getErrorCode(error) ?? (error instanceof Error ? error.name : 'rejected'));
}

/**
 * Calls `task` synchronously, and resolves to whether it succeeded. A rejection or a synchronous
 * throw is logged in redacted form.
 */
export async function tryOperation(operation: string, task: () => unknown): Promise<boolean> {
  try {
    await task();
    return true;
  } catch (error) {
    logRedactedFailure(operation, error);
    return false;
  }
}
