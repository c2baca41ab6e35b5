import type { Queryable } from '../../postgres/database';
import { enqueueJob } from '../../postgres/job-queue';
import { applyItemPreview, findItemLink } from '../../postgres/trips/trip-item-previews';
import { UnfurlError } from '../../unfurl/web-fetcher';
import type { Context, Job } from '../context';
import { RateLimitError } from '../rate-limit';
import { fetchLinkPreview } from './fetch-link-preview';

interface PreviewRequest {
  itemId: string;
  failureCount: number;
}

const RETRY_DELAYS_MINUTES = [1, 10, 60, 24 * 60];
/** Jobs with a lower number run first, so slow sites cannot delay e-mail. */
const PREVIEW_PRIORITY = 1;

function enqueuePreview(
  database: Queryable,
  request: PreviewRequest,
  delayMs: number,
): Promise<void> {
  return enqueueJob(database, fillItemPreviewJob, request, { delayMs, priority: PREVIEW_PRIORITY });
}

/** A preview never replaces what a person typed or pinned, and leaves `updatedAt` alone. */
async function fillItemPreview(context: Context, itemId: string): Promise<void> {
  const { database, events } = context;
  const link = await findItemLink(database, itemId);
  if (!link) return;
  const { title, pin, photo } = await fetchLinkPreview(context, link.addedBy, link.url);
  const item = await applyItemPreview(database, itemId, {
    title,
    pin,
    imageKey: photo?.storageKey ?? null,
  });
  if (!item) return;
  const { tripId, memberIds } = item;
  events.publish(database, memberIds, { type: 'trip.item.changed', tripId, itemId, actorId: null });
}

/** A site that fails is expected, so the job queues its own retries instead of failing. */
async function runPreviewRequest(context: Context, request: PreviewRequest): Promise<void> {
  try {
    await fillItemPreview(context, request.itemId);
  } catch (error) {
    if (error instanceof RateLimitError) {
      return enqueuePreview(context.database, request, error.retryAfterSeconds * 1000);
    }
    if (!(error instanceof UnfurlError)) throw error;
    const delayMinutes = RETRY_DELAYS_MINUTES[request.failureCount];
    if (!error.isTransient || delayMinutes === undefined) return;
    const retry = { ...request, failureCount: request.failureCount + 1 };
    await enqueuePreview(context.database, retry, delayMinutes * 60_000);
  }
}

export const fillItemPreviewJob: Job<PreviewRequest> = {
  name: 'fill-item-preview',
  run: runPreviewRequest,
};

export function requestItemPreview(transaction: Queryable, itemId: string): Promise<void> {
  return enqueuePreview(transaction, { itemId, failureCount: 0 }, 0);
}
