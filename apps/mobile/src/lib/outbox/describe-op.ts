import { categoryLabels } from '@wayword/contract/fields';
import { countLimits } from '@wayword/contract/limits';
import { getPostHeading } from '@wayword/contract/post';
import { formatCount } from '@wayword/contract/text';
import type { ItemChanges, TripItem } from '@wayword/contract/trip-item';

import type { Write } from './pending-op';

/** `title` says what the user did. `detail` holds what they wrote, so that they can copy it. */
export type OpDescription = { title: string; detail: string };

function joinLines(lines: (string | false | null | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

function describePlace(name: string, { note, url }: { note: string; url?: string | null }): string {
  const details = [note, url].filter(Boolean).join(' ');
  return details === '' ? name : `${name}: ${details}`;
}

/** A longer batch than a pasted message is an import, whose file the user still has. */
function describeItems(items: TripItem[]): string {
  if (items.length > countLimits.chatMessageTips) return '';
  return joinLines(items.map((item) => describePlace(item.title, item)));
}

function describeItemChanges(changes: ItemChanges): string {
  const { title, note, category, lat, day, position, visited } = changes;
  return joinLines([
    title !== undefined && `Name: ${title}`,
    note !== undefined && (note ? `Note: ${note}` : 'Note removed'),
    category !== undefined &&
      (category ? `Category: ${categoryLabels[category]}` : 'Category removed'),
    lat !== undefined && (lat === null ? 'Pin removed' : 'Pin placed on the map'),
    day !== undefined && (day === null ? 'Taken off its day' : `Moved to day ${day}`),
    day === undefined && position !== undefined && 'Moved in the list',
    visited !== undefined && (visited ? 'Marked as visited' : 'Marked as not visited'),
  ]);
}

export function describeOp({ kind, payload }: Write): OpDescription {
  switch (kind) {
    case 'createTrip':
      return { title: `New trip “${payload.tripTitle}”`, detail: '' };
    case 'editTrip': {
      const { title, destination, startDate } = payload.changes;
      const detail = joinLines([
        title && `Name: ${title}`,
        destination && `Destination: ${destination}`,
        startDate !== undefined && 'New dates',
      ]);
      return { title: `Edit the trip “${payload.tripTitle}”`, detail };
    }
    case 'deleteTrip':
      return { title: `Delete the trip “${payload.tripTitle}”`, detail: '' };
    case 'leaveTrip':
      return { title: `Leave the trip “${payload.tripTitle}”`, detail: '' };
    case 'addItems': {
      const { previews, tripTitle } = payload;
      const [item] = previews;
      if (item && previews.length === 1) {
        return {
          title: `Add “${item.title}” to ${tripTitle}`,
          detail: joinLines([item.note, item.url]),
        };
      }
      return {
        title: `Add ${formatCount(previews.length)} places to ${tripTitle}`,
        detail: describeItems(previews),
      };
    }
    case 'editItem':
      return {
        title: `Edit “${payload.item.title}” in ${payload.tripTitle}`,
        detail: describeItemChanges(payload.changes),
      };
    case 'removeItem':
      return { title: `Remove “${payload.item.title}” from ${payload.tripTitle}`, detail: '' };
    case 'createPost':
    case 'editPost': {
      const { type, body } = payload.preview;
      const action = kind === 'createPost' ? `New ${type}` : `Edit the ${type}`;
      const heading = getPostHeading(payload.preview) || 'Untitled';
      return { title: `${action} “${heading}”`, detail: heading === body ? '' : body };
    }
    case 'deletePost':
      return { title: `Delete “${payload.heading || 'Untitled'}”`, detail: '' };
    case 'createAnswer': {
      const { body, tips } = payload.input;
      const tipLines = tips.map((tip) => describePlace(tip.placeName, tip));
      return { title: 'Answer an ask', detail: joinLines([body, ...tipLines]) };
    }
    case 'setFollowing': {
      const action = payload.isFollowing ? 'Follow' : 'Unfollow';
      return { title: `${action} ${payload.user.displayName}`, detail: '' };
    }
    case 'uploadPhoto':
      return { title: 'Upload a photo', detail: '' };
  }
}
