export interface WebResponse {
  status: number;
  headers: { get(name: string): string | null };
  /** Decompressed, cut at `maxBytes`, and empty unless the status is 2xx. */
  body: Buffer;
}

export interface FetchOptions {
  accept: string;
  maxBytes: number;
  signal: AbortSignal;
}

/** Fetches addresses that users supply. */
export interface WebFetcher {
  /** Sends one GET and follows no redirect. Throws `UnfurlError` if no response arrives. */
  fetchUrl(url: string, options: FetchOptions): Promise<WebResponse>;
}

/** A link could not be previewed. */
export class UnfurlError extends Error {
  override name = 'UnfurlError';
  /** True if a later attempt may succeed. */
  readonly isTransient: boolean;

  constructor(message: string, options: { isTransient: boolean; cause?: unknown }) {
    super(message, options);
    this.isTransient = options.isTransient;
  }
}
