import type { StoredPhoto } from '../../media/photo-url';
import type { Queryable } from '../database';

export interface SectionRecord {
  id: string;
  position: number;
  heading: string;
  body: string;
  photos: StoredPhoto[];
  tipId?: string | null;
}

export async function replaceGuideSections(
  transaction: Queryable,
  guideId: string,
  sections: SectionRecord[],
): Promise<void> {
  await transaction.execute('DELETE FROM guide_sections WHERE guide_id = $1', [guideId]);
  await transaction.execute(
    `INSERT INTO guide_sections (guide_id, id, position, heading, body, photos, tip_id)
     SELECT $1, section.* FROM jsonb_to_recordset($2)
       AS section (id uuid, position smallint, heading text, body text, photos jsonb, "tipId" uuid)`,
    [guideId, JSON.stringify(sections)],
  );
}
