/**
 * Resolves on SIGINT or SIGTERM. The listeners stay installed because npm forwards a Ctrl-C that
 * the terminal has already delivered, and the second signal would abort the shutdown.
 */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
