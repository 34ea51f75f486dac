/**
 * Reports a failure that the app recovers from. `operation` names the call that failed.
 * Neither argument may contain a heart value or text that the user wrote.
 */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed: ${error instanceof Error ? error.message : String(error)}`);
}

/** Lets `task` finish without a caller waiting for it, and logs its rejection. */
export function runDetached(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logFailure(operation, error));
}
