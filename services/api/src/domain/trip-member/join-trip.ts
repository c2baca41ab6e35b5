import type { InvitePreview, Trip } from '@wayword/contract/trip';

import { findInvitePreview, lockTripIdByInviteToken } from '../../postgres/trips/trip-invites';
import { lockTrip } from '../../postgres/trips/trips';
import type { Context } from '../context';
import { DomainError } from '../domain-error';
import { getTrip } from '../trip/get-trip';
import { addEditor } from './add-editor';

/** Also the reply across a block with the owner, so that the block is not revealed. */
function createLinkNotFoundError(): DomainError {
  return new DomainError('not_found', 'This invite link no longer works. Ask for a new one.');
}

export async function previewInvite(
  { database }: Context,
  viewerId: string,
  inviteToken: string,
): Promise<InvitePreview> {
  const preview = await findInvitePreview(database, inviteToken, viewerId);
  if (!preview) throw createLinkNotFoundError();
  return preview;
}

/** Only the trip's current link admits an editor, even while it is being replaced. */
export async function joinTrip(
  context: Context,
  userId: string,
  inviteToken: string,
): Promise<Trip> {
  const { id } = await context.database.transaction(async (transaction) => {
    const tripId = await lockTripIdByInviteToken(transaction, inviteToken, userId);
    const trip = tripId && (await lockTrip(transaction, tripId));
    if (!trip) throw createLinkNotFoundError();
    await addEditor(context, transaction, trip, userId);
    return trip;
  });
  return getTrip(context, userId, id);
}
