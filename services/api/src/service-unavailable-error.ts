export type BackingService = 'database' | 'mail' | 'storage' | 'identity';

/** Thrown by an adapter that cannot reach its backing service. HTTP callers receive a 503. */
export class ServiceUnavailableError extends Error {
  override name = 'ServiceUnavailableError';
  readonly service: BackingService;

  constructor(service: BackingService, cause: unknown) {
    super(`The ${service} service is unavailable`, { cause });
    this.service = service;
  }
}
