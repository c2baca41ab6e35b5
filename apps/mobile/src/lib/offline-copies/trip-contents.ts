import type { PostDetail } from '@wayword/contract/post';
import type { Trip } from '@wayword/contract/trip';

import { listPostPhotos } from '../posts/post-photos';

/** The posts that the trip's items open, sorted. */
export function listSavedPostIds(trip: Trip): string[] {
  return [...new Set(trip.items.flatMap((item) => item.source?.postId ?? []))].sort();
}

/** Small images come first, so that they are the ones stored when the limit is near. */
export function listImageUrls(trip: Trip, savedPosts: PostDetail[]): string[] {
  const photos = savedPosts.flatMap(listPostPhotos);
  const linkedTips = savedPosts.flatMap((post) => post.sections.flatMap(({ tip }) => tip ?? []));
  const urls = [
    ...trip.items.map((item) => item.imageUrl),
    ...trip.members.map((member) => member.user?.avatarUrl),
    ...savedPosts.map((post) => post.author.avatarUrl),
    ...linkedTips.map((tip) => tip.photos[0]?.cardUrl),
    ...photos.map((photo) => photo.cardUrl),
    ...photos.map((photo) => photo.url),
  ];
  return [...new Set(urls.filter((url) => typeof url === 'string'))];
}

/** Current and coming trips, the soonest first; then undated ones; then past ones, latest first. */
export function sortByOfflinePriority(trips: Trip[], now: number): Trip[] {
  // Two days, so that a trip's last day counts as current in every time zone.
  const pastBefore = now - 2 * 24 * 60 * 60 * 1000;

  function getGroup({ startDate, endDate }: Trip): number {
    if (endDate && Date.parse(endDate) < pastBefore) return 2;
    return startDate ? 0 : 1;
  }

  function getDistance({ startDate, createdAt }: Trip): number {
    return Math.abs(Date.parse(startDate ?? createdAt) - now);
  }

  return [...trips].sort((a, b) => getGroup(a) - getGroup(b) || getDistance(a) - getDistance(b));
}

/** Names the trip and everything that its items refer to. */
export function listCopyKeys(trip: Trip): string[] {
  return [trip.id, ...listSavedPostIds(trip), ...trip.items.flatMap((item) => item.imageUrl ?? [])];
}

export function countTripsAndItems(tripsById: Record<string, Trip>): number {
  return Object.values(tripsById).reduce((count, trip) => count + 1 + trip.items.length, 0);
}
