// The SQL in this module reads `trip_items item`, with the parameters from `listItemParameters`.

import { FORMER_TRAVELLER_NAME } from '@wayword/contract/answer';

import { buildPhotoUrl } from '../../media/photo-url';
import { buildPostVisibleSql, buildUserHiddenSql } from '../visibility';

const MAX_RECOMMENDATIONS = 50;
const STORAGE_KEY_PLACEHOLDER = '{storageKey}';

const postSourceSql = `
  SELECT NULL AS url, post.photos -> 0 ->> 'storageKey' AS image_key,
    json_build_object(
      'postId', post.id, 'postType', post.type, 'budgetBand', post.budget_band,
      'recommendations', json_build_array(json_build_object(
        'name', author.display_name, 'userId', author.id,
        'text', CASE WHEN post.type = 'guide' THEN coalesce(post.title, '') ELSE post.body END
      ))
    ) AS content
  FROM posts post JOIN users author ON author.id = post.author_id
  WHERE item.source_type = 'post' AND post.id = item.source_id
    AND ${buildPostVisibleSql('post', '$1')}`;

/** The note of `tip`, then those of the ask's other tips on the same place, oldest first. */
const recommendationsSql = `
  SELECT json_agg(recommendation) FROM (
    SELECT coalesce(responder.display_name, response.guest_name, '${FORMER_TRAVELLER_NAME}') AS name,
      response.author_id AS "userId", mention.note AS text
    FROM answer_tips mention
    JOIN answers response ON response.id = mention.answer_id
    LEFT JOIN users responder ON responder.id = response.author_id
    WHERE mention.ask_id = tip.ask_id AND mention.place_key = tip.place_key
      AND NOT ${buildUserHiddenSql('response.author_id', '$1')}
    ORDER BY mention.id <> tip.id, response.created_at, mention.id
    LIMIT ${MAX_RECOMMENDATIONS}
  ) recommendation`;

/** An asker who saves a tip shows it to the trip's members, even if the ask is private. */
const savedByAskerSql = `(item.added_by = ask.author_id AND ask.status = 'published'
  AND NOT ${buildUserHiddenSql('ask.author_id', '$1')})`;

const answerTipSourceSql = `
  SELECT tip.url, NULL AS image_key,
    json_build_object(
      'postId', CASE WHEN ${buildPostVisibleSql('ask', '$1')} THEN ask.id END,
      'postType', 'ask', 'budgetBand', NULL, 'recommendations', (${recommendationsSql})
    ) AS content
  FROM answer_tips tip
  JOIN answers answer ON answer.id = tip.answer_id
  JOIN posts ask ON ask.id = tip.ask_id
  WHERE item.source_type = 'answerTip' AND tip.id = item.source_id
    AND (${buildPostVisibleSql('ask', '$1')} OR ${savedByAskerSql})
    AND NOT ${buildUserHiddenSql('answer.author_id', '$1')}`;

/** The items of the trip `$2`, each with what the viewer `$1` may read of its source. */
export const itemsFromSql = `FROM trip_items item
  LEFT JOIN LATERAL (${postSourceSql} UNION ALL ${answerTipSourceSql}) source ON true
  WHERE item.trip_id = $2`;

/** Exactly the fields of `TripItem`, whether they are read as a row or as JSON. */
export const itemColumnsSql = `item.id, item.trip_id AS "tripId", item.added_by AS "addedBy",
  item.source_type AS "sourceType", item.source_id AS "sourceId", source.content AS source,
  item.recommended_by AS "recommendedBy", coalesce(item.url, source.url) AS url,
  replace($3, '${STORAGE_KEY_PLACEHOLDER}', coalesce(item.image_key, source.image_key)) AS "imageUrl",
  item.title, item.note, item.category, item.lat, item.lng, item.day, item.position, item.visited,
  item.replaced_title AS "replacedTitle", item.replaced_note AS "replacedNote",
  to_char(item.updated_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt"`;

/** The first three parameters of a statement that reads items. */
export function listItemParameters(publicUrl: string, viewerId: string, tripId: string): string[] {
  return [viewerId, tripId, buildPhotoUrl(publicUrl, STORAGE_KEY_PLACEHOLDER, 'card')];
}
