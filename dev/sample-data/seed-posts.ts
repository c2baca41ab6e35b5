import { newPostSchema } from '@wayword/contract/post-input';

import type { Context } from '../../services/api/src/domain/context';
import { createPost } from '../../services/api/src/domain/post/create-post';
import type { SampleCity, SampleGuide, SampleTip } from './sample-types';
import { deriveSampleId } from './sample-values';
import { seedPictures } from './seed-pictures';
import type { UserIds } from './seed-travellers';

/** Returns the tip's id. */
export async function seedTip(
  context: Context,
  userIds: UserIds,
  { city, country }: SampleCity,
  { author, pin: [lat, lng], pictures, ...tip }: SampleTip,
): Promise<string> {
  const content = newPostSchema.parse({
    id: deriveSampleId('post', tip.placeName),
    type: 'tip',
    visibility: 'public',
    ...tip,
    city,
    country,
    lat,
    lng,
    photoIds: await seedPictures(context, userIds[author], tip.placeName, pictures),
  });
  return (await createPost(context, userIds[author], content)).id;
}

/** Returns the guide's id. The tips that it links to must exist. */
export async function seedGuide(
  context: Context,
  userIds: UserIds,
  { city, country }: SampleCity,
  { author, cover, ...guide }: SampleGuide,
): Promise<string> {
  const sections = await Promise.all(
    guide.sections.map(async ({ heading, body, tip, pictures }) => ({
      id: deriveSampleId('section', guide.title, heading),
      heading,
      body,
      tipId: tip && deriveSampleId('post', tip),
      photoIds: await seedPictures(context, userIds[author], guide.title + heading, pictures),
    })),
  );
  const content = newPostSchema.parse({
    id: deriveSampleId('post', guide.title),
    type: 'guide',
    visibility: 'public',
    ...guide,
    city,
    country,
    sections,
    photoIds: await seedPictures(context, userIds[author], guide.title, [cover]),
  });
  return (await createPost(context, userIds[author], content)).id;
}
