import { getCountryName } from '@wayword/contract/country';
import { formatQuantity } from '@wayword/contract/text';
import type { Person } from '@wayword/contract/user';

import type { Queryable } from '../../postgres/database';
import type { PersonRow, TipSummary } from '../../postgres/people/person-row';
import { isPersonVisible } from '../../postgres/people/profiles';
import { mapUserSummary } from '../../postgres/user-summary';
import { DomainError } from '../domain-error';

/** The same refusal for an unknown, unfinished, suspended or blocked profile. */
export function createPersonNotFoundError(): DomainError {
  return new DomainError('not_found', 'We can’t find this traveller.');
}

export async function assertPersonVisible(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<void> {
  if (!(await isPersonVisible(database, viewerId, userId))) throw createPersonNotFoundError();
}

export function mapPerson(publicUrl: string, row: PersonRow, reason: string | null): Person {
  return { ...mapUserSummary(publicUrl, row), isFollowing: row.isFollowing, reason };
}

export function describeTips({ tipCount, city, country }: TipSummary): string {
  return `${formatQuantity(tipCount, 'tip')} in ${city ?? getCountryName(country)}`;
}
