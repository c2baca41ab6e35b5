/** A failure to start that the operator can fix. `message` is one line that says how. */
export class StartupError extends Error {
  override name = 'StartupError';
}

/** Prints a `StartupError` as its message and any other error with its stack, then exits with 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
