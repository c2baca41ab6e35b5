import type { Trip } from '@wayword/contract/trip';
import type { ItemSource, TripItem } from '@wayword/contract/trip-item';

/** A trip as the app holds it: Lisbon, 3–7 May 2027. */
export function buildTripModel(fields: Partial<Trip> = {}): Trip {
  return {
    id: fields.title ?? 'trip',
    ownerId: 'sam',
    title: 'Lisbon',
    destination: 'Lisbon',
    country: 'PT',
    startDate: '2027-05-03',
    endDate: '2027-05-07',
    bucketList: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    items: [],
    members: [],
    invitedUserIds: [],
    inviteToken: '',
    inviteUrl: '',
    ...fields,
  };
}

/** An unscheduled answer tip whose id is its `title`. */
export function buildItemModel(title: string, fields: Partial<TripItem> = {}): TripItem {
  return {
    id: title,
    tripId: 'trip',
    addedBy: 'sam',
    sourceType: 'answerTip',
    sourceId: null,
    source: null,
    recommendedBy: null,
    url: null,
    imageUrl: null,
    title,
    note: '',
    category: null,
    lat: null,
    lng: null,
    day: null,
    position: 0,
    visited: false,
    replacedTitle: null,
    replacedNote: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function buildItemSource(fields: Partial<ItemSource> = {}): ItemSource {
  const recommendations = [{ name: 'Inês Rocha', userId: 'ines', text: 'Walk down, not up.' }];
  return { postId: 'post', postType: 'tip', budgetBand: null, recommendations, ...fields };
}
