import type { TripItem } from '@wayword/contract/trip-item';

/** What an exported file says about an item: its recommendations, then the members' own note. */
export function describeItem({ source, recommendedBy, note }: TripItem): string {
  const quotes = (source?.recommendations ?? [])
    .filter(({ text }) => text !== '')
    .map(({ name, text }) => `${name}: “${text}”`);
  return [...quotes, recommendedBy && `From ${recommendedBy}`, note].filter(Boolean).join('\n');
}
