import { budgetLabels, categoryLabels, idSchema } from '@wayword/contract/fields';
import {
  getPostHeading,
  getSavedPostTitle,
  postTypeLabels,
  type PostDetail,
} from '@wayword/contract/post';
import { normalizeLine, truncateText } from '@wayword/contract/text';
import { categoryHueNames, type HueName } from '@wayword/tokens';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../domain/context';
import { getPost } from '../domain/post/get-post';
import { createPostNotFoundError } from '../domain/post/post-access';
import { formatAskSummary, formatLocation } from './post-text';
import { getPreviewPoster } from './preview-posters';
import { sendPage } from './send-page';

const MAX_DESCRIPTION_LENGTH = 200;

function listTags(post: PostDetail): { label: string; hue: HueName }[] {
  const tags: { label: string; hue: HueName }[] = [];
  if (post.type === 'tip' && post.category !== 'other') {
    tags.push({ label: categoryLabels[post.category], hue: categoryHueNames[post.category] });
  }
  if (post.budgetBand) tags.push({ label: budgetLabels[post.budgetBand], hue: 'neutral' });
  return tags;
}

function buildDescription(post: PostDetail): string {
  const byline = `${postTypeLabels[post.type]} by ${post.author.displayName} · ${formatLocation(post)}`;
  const hasOwnHeading = Boolean(post.title ?? post.placeName);
  const text = hasOwnHeading && post.body ? `${byline} · ${normalizeLine(post.body)}` : byline;
  return truncateText(text, MAX_DESCRIPTION_LENGTH);
}

export function addPostPage(app: FastifyInstance, context: Context): void {
  const { publicUrl } = context.settings;

  app.get<{ Params: { id: string } }>('/p/:id', async ({ params }, reply) => {
    const postId = idSchema.safeParse(params.id).data;
    if (!postId) throw createPostNotFoundError();
    const post = await getPost(context, null, postId);
    const title = getPostHeading(post);
    return sendPage(reply, 'post', {
      title,
      heading: post.title ?? getSavedPostTitle(post),
      post,
      // An ask says that its author will be away, so search engines are kept from it.
      isIndexable: post.type !== 'ask',
      typeLabel: postTypeLabels[post.type],
      location: formatLocation(post),
      tags: listTags(post),
      askSummary: formatAskSummary(post),
      getPostHeading,
      preview: {
        title,
        description: buildDescription(post),
        url: `${publicUrl}/p/${post.id}`,
        image: post.photos[0] ?? getPreviewPoster(publicUrl, post.country),
      },
    });
  });
}
