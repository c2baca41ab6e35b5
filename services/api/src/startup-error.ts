/** A failure to start that the operator can fix. `message` is one line that says how. */
export class StartupError extends Error {
  override name = 'StartupError';
}

/** Prints `error`, a `StartupError` without its stack, and exits with 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
