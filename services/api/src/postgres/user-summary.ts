import type { UserSummary } from '@wayword/contract/user';

import { buildPhotoUrl } from '../media/photo-url';

export interface UserSummaryRow {
  user_id: string;
  user_handle: string;
  user_display_name: string;
  user_avatar_key: string | null;
}

/** The columns of `UserSummaryRow`, read from `users` under `userAlias`. */
export function buildUserSummaryColumnsSql(userAlias: string): string {
  return `${userAlias}.id AS user_id, ${userAlias}.handle AS user_handle,
    ${userAlias}.display_name AS user_display_name, ${userAlias}.avatar_key AS user_avatar_key`;
}

export function buildAvatarUrl(publicUrl: string, avatarKey: string | null): string | null {
  return avatarKey === null ? null : buildPhotoUrl(publicUrl, avatarKey, 'card');
}

export function mapUserSummary(publicUrl: string, row: UserSummaryRow): UserSummary {
  return {
    id: row.user_id,
    handle: row.user_handle,
    displayName: row.user_display_name,
    avatarUrl: buildAvatarUrl(publicUrl, row.user_avatar_key),
  };
}
