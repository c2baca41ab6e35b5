import type { BudgetBand, Category } from '@wayword/contract/fields';
import type { Post } from '@wayword/contract/post';

import { mapPhoto, type StoredPhoto } from '../../media/photo-url';
import { buildUserSummaryColumnsSql, mapUserSummary, type UserSummaryRow } from '../user-summary';
import { buildUserHiddenSql } from '../visibility';

interface AskColumn {
  answerToken: string;
  travelFrom: string | null;
  travelTo: string | null;
  categories: Category[];
  closed: boolean;
  answerCount: number;
}

export interface PostRow extends UserSummaryRow {
  id: string;
  type: Post['type'];
  visibility: Post['visibility'];
  status: Post['status'];
  title: string | null;
  body: string;
  place_name: string | null;
  city: string;
  country: string | null;
  lat: number | null;
  lng: number | null;
  category: Category;
  budget_band: BudgetBand | null;
  photos: StoredPhoto[];
  section_count: number;
  save_count: number;
  created_at: string;
  updated_at: string;
  ask: AskColumn | null;
}

/** The join that `buildPostColumnsSql` needs after `posts post`. */
export const postAuthorJoinSql = 'JOIN users author ON author.id = post.author_id';

/** The columns of `PostRow`. They do not check visibility: filter with `buildPostVisibleSql`. */
export function buildPostColumnsSql(viewerId: string): string {
  return `post.id, post.type, post.visibility, post.status, post.title, post.body, post.place_name,
    post.city, post.country, post.lat, post.lng, post.category, post.budget_band, post.photos,
    post.section_count, post.save_count, post.created_at, post.updated_at,
    ${buildUserSummaryColumnsSql('author')},
    CASE WHEN post.type = 'ask' THEN (
      SELECT json_build_object(
        'answerToken', ask.answer_token,
        'travelFrom', ask.travel_from,
        'travelTo', ask.travel_to,
        'categories', ask.categories,
        'closed', ask.closed,
        'answerCount', (
          SELECT count(*) FROM answers answer
          WHERE answer.ask_id = post.id AND NOT ${buildUserHiddenSql('answer.author_id', viewerId)}
        )
      )
      FROM asks ask WHERE ask.post_id = post.id
    ) END AS ask`;
}

/** Only the asker receives the answer link and the exact days on which they are away. */
function mapAskFields(publicUrl: string, ask: AskColumn, isAsker: boolean): Partial<Post> {
  const publicFields = {
    categories: ask.categories,
    answerCount: ask.answerCount,
    closed: ask.closed,
    travelMonth: (ask.travelFrom ?? ask.travelTo)?.slice(0, 7) ?? null,
  };
  if (!isAsker) return publicFields;
  return {
    ...publicFields,
    travelFrom: ask.travelFrom,
    travelTo: ask.travelTo,
    answerUrl: `${publicUrl}/a/${ask.answerToken}`,
  };
}

export function mapPost(publicUrl: string, row: PostRow, viewerId: string | null): Post {
  const post: Post = {
    id: row.id,
    authorId: row.user_id,
    author: mapUserSummary(publicUrl, row),
    type: row.type,
    title: row.title,
    body: row.body,
    placeName: row.place_name,
    city: row.city,
    country: row.country,
    lat: row.lat,
    lng: row.lng,
    category: row.category,
    budgetBand: row.budget_band,
    visibility: row.visibility,
    status: row.status,
    photos: row.photos.map((photo) => mapPhoto(publicUrl, photo)),
    saveCount: row.save_count,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
  if (row.type === 'guide') post.sectionCount = row.section_count;
  if (row.ask) Object.assign(post, mapAskFields(publicUrl, row.ask, row.user_id === viewerId));
  return post;
}
