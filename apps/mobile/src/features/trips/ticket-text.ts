import { getCountryName } from '@wayword/contract/country';
import { formatMonth } from '@wayword/contract/date-format';
import type { Trip } from '@wayword/contract/trip';
import { getFirstName } from '@wayword/contract/user';

import { formatSchedule, type TripGroup } from '@/components/trip/trip-schedule';
import { joinFacts } from '@/lib/text-direction';

function describeOtherMembers({ members }: Trip, viewerId: string): string | null {
  const [otherMember, ...others] = members.filter(({ userId }) => userId !== viewerId);
  if (!otherMember) return null;
  if (others.length > 0) return `with ${others.length + 1} others`;
  return otherMember.user ? `with ${getFirstName(otherMember.user.displayName)}` : 'with 1 other';
}

/** Where the trip goes, unless its title already says so. */
function describeDestination({ title, destination, country }: Trip): string {
  if (title !== destination) return destination;
  const countryName = country === null ? title : getCountryName(country);
  return countryName === title ? 'One day' : countryName;
}

/** "3–7 May", "Portugal · with Tom" or "October". */
export function describeTicket(trip: Trip, group: TripGroup, viewerId: string): string {
  const summaries: Record<TripGroup, string> = {
    upcoming: formatSchedule(trip),
    bucketList: describeDestination(trip),
    past: formatMonth(trip.startDate ?? trip.endDate ?? trip.createdAt),
  };
  return joinFacts([summaries[group], describeOtherMembers(trip, viewerId)]);
}
