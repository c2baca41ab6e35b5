import { AwsClient } from 'aws4fetch';

import { ServiceUnavailableError } from '../service-unavailable-error';
import type { S3Settings } from '../settings';
import type { MediaStore } from './media-store';

const REQUEST_TIMEOUT_MS = 10_000;

/** Stores objects in an existing bucket of any S3-compatible service, with path-style URLs. */
export function createS3Store({ endpoint, bucket, ...credentials }: S3Settings): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3' });
  const bucketUrl = `${endpoint.replace(/\/$/, '')}/${bucket}`;

  /** Resolves to the response body, or to undefined if the status is 404. */
  async function sendRequest(url: string, init: RequestInit): Promise<Buffer | undefined> {
    try {
      // A signal given to `client.fetch` is lost once its intermediate Request is garbage-collected.
      const request = await client.sign(url, init);
      const response = await fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
      const body = Buffer.from(await response.arrayBuffer());
      if (response.status === 404) return undefined;
      if (!response.ok) throw new Error(`S3 ${init.method} failed with status ${response.status}`);
      return body;
    } catch (error) {
      throw new ServiceUnavailableError('storage', error);
    }
  }

  /** For requests where a 404 can only mean that the bucket is missing. */
  async function sendBucketRequest(url: string, init: RequestInit): Promise<void> {
    if (await sendRequest(url, init)) return;
    throw new ServiceUnavailableError('storage', new Error(`S3_BUCKET "${bucket}" does not exist`));
  }

  return {
    putObject: (name, bytes) =>
      sendBucketRequest(`${bucketUrl}/${name}`, {
        method: 'PUT',
        headers: { 'content-type': 'image/jpeg' },
        body: new Uint8Array(bytes),
      }),
    getObject: (name) => sendRequest(`${bucketUrl}/${name}`, { method: 'GET' }),
    async deleteObject(name) {
      await sendRequest(`${bucketUrl}/${name}`, { method: 'DELETE' });
    },
    checkAvailability: () => sendBucketRequest(bucketUrl, { method: 'HEAD' }),
  };
}
