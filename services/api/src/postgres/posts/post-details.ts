import type { GuideSection, Post, PostDetail } from '@wayword/contract/post';

import { mapPhoto, type StoredPhoto } from '../../media/photo-url';
import { prepareStatement, type Queryable } from '../database';
import { buildPostVisibleSql } from '../visibility';
import { buildPostColumnsSql, mapPost, postAuthorJoinSql, type PostRow } from './post-row';

interface SectionRow {
  guide_id: string;
  id: string;
  position: number;
  heading: string;
  body: string;
  photos: StoredPhoto[];
  tip_id: string | null;
}

const selectVisiblePosts = prepareStatement(`
  SELECT ${buildPostColumnsSql('$1')}, post.revision_id
  FROM posts post ${postAuthorJoinSql}
  WHERE post.id = ANY ($2::uuid[]) AND ${buildPostVisibleSql('post', '$1')}`);

const selectSections = prepareStatement(`
  SELECT guide_id, id, position, heading, body, photos, tip_id
  FROM guide_sections WHERE guide_id = ANY ($1::uuid[]) ORDER BY guide_id, position`);

async function readVisiblePostRows(
  database: Queryable,
  viewerId: string | null,
  postIds: string[],
): Promise<(PostRow & { revision_id: string })[]> {
  return postIds.length === 0 ? [] : database.query(selectVisiblePosts, [viewerId, postIds]);
}

async function readSectionRows(database: Queryable, guideIds: string[]): Promise<SectionRow[]> {
  return guideIds.length === 0 ? [] : database.query(selectSections, [guideIds]);
}

function mapSection(publicUrl: string, row: SectionRow, tips: Map<string, Post>): GuideSection {
  const photos = row.photos.map((photo) => mapPhoto(publicUrl, photo));
  const tip = row.tip_id === null ? undefined : tips.get(row.tip_id);
  return {
    id: row.id,
    position: row.position,
    heading: row.heading,
    body: row.body,
    photos,
    photoUrls: photos.map((photo) => photo.url),
    tipId: tip?.id ?? null,
    tip: tip ?? null,
  };
}

/** Reads those of `postIds` that the viewer may see, in no particular order. */
export async function readPostDetails(
  database: Queryable,
  publicUrl: string,
  viewerId: string | null,
  postIds: string[],
): Promise<PostDetail[]> {
  const rows = await readVisiblePostRows(database, viewerId, postIds);
  const guideIds = rows.filter((row) => row.type === 'guide').map((row) => row.id);
  const sectionRows = await readSectionRows(database, guideIds);
  const tipIds = sectionRows.flatMap((section) => section.tip_id ?? []);
  const tipRows = await readVisiblePostRows(database, viewerId, tipIds);

  const tips = new Map(tipRows.map((row) => [row.id, mapPost(publicUrl, row, viewerId)]));
  const sectionsByGuide = new Map<string, GuideSection[]>(guideIds.map((id) => [id, []]));
  for (const row of sectionRows) {
    sectionsByGuide.get(row.guide_id)?.push(mapSection(publicUrl, row, tips));
  }
  return rows.map((row) => ({
    ...mapPost(publicUrl, row, viewerId),
    sections: sectionsByGuide.get(row.id) ?? [],
    revisionId: row.revision_id,
  }));
}
