import { ServiceUnavailableError } from '../service-unavailable-error';

/** Flat storage for JPEG objects. Every method throws `ServiceUnavailableError` on failure. */
export interface MediaStore {
  /** Resolves once the object is durable. */
  putObject(name: string, bytes: Buffer): Promise<void>;
  /** Resolves to undefined if there is no such object. */
  getObject(name: string): Promise<Buffer | undefined>;
  /** Also succeeds if there is no such object. */
  deleteObject(name: string): Promise<void>;
  checkAvailability(): Promise<void>;
}

export function throwStorageUnavailable(cause: unknown): never {
  throw new ServiceUnavailableError('storage', cause);
}
