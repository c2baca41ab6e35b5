import type { Photo } from '@wayword/contract/photo';
import type { GuideSection, Post, PostDetail } from '@wayword/contract/post';
import type { GuideSectionInput, NewPost, PostChanges } from '@wayword/contract/post-input';

import { filterFields } from '../changed-fields';
import { openLocalPhotos } from '../photos/local-photos';
import type { Services } from '../runtime/services';
import { requireAccount, toUserSummary } from '../session/session-slice';
import { findCachedPost } from './cached-posts';
import { listPostPhotos } from './post-photos';

type PostFields = Post & { photoIds: string[]; sections: GuideSectionInput[] };

/** `post` as the server will return it after `changes`. */
export function buildEditedPost(
  services: Services,
  post: PostDetail,
  changes: PostChanges,
  knownPhotos: Photo[] = listPostPhotos(post),
): PostDetail {
  const { photoIds, sections, baseRevisionId: _baseRevisionId, ...fields } = changes;
  const localPhotos = openLocalPhotos(services);

  function findPhotos(ids: string[] = []): Photo[] {
    return ids.flatMap(
      (id) => knownPhotos.find((photo) => photo.id === id) ?? localPhotos.read(id)?.photo ?? [],
    );
  }

  function buildSection(section: GuideSectionInput, position: number): GuideSection {
    const { id, heading, body, tipId = null } = section;
    const photos = findPhotos(section.photoIds);
    const linkedTip = post.sections.find((other) => other.tipId === tipId)?.tip;
    const tip = tipId ? (linkedTip ?? findCachedPost(services.store.getState(), tipId)) : null;
    const photoUrls = photos.map((photo) => photo.url);
    return { id, position, heading, body, photos, photoUrls, tipId, tip: tip ?? null };
  }

  return {
    ...post,
    ...filterFields(fields),
    ...(photoIds && { photos: findPhotos(photoIds) }),
    ...(sections && { sections: sections.map(buildSection), sectionCount: sections.length }),
    updatedAt: services.serverClock.createTimestamp(),
  };
}

/** The post as the server will return it, apart from an ask's `answerUrl`. */
export function buildNewPost(
  services: Services,
  input: NewPost,
  knownPhotos: Photo[] = [],
): PostDetail {
  const author = toUserSummary(requireAccount(services.store.getState()));
  const createdAt = services.serverClock.createTimestamp();
  const emptyPost: PostDetail = {
    id: input.id,
    revisionId: input.id,
    type: input.type,
    authorId: author.id,
    author,
    title: null,
    body: '',
    placeName: null,
    city: '',
    country: null,
    lat: null,
    lng: null,
    category: 'other',
    budgetBand: null,
    visibility: input.visibility,
    status: 'published',
    photos: [],
    sections: [],
    saveCount: 0,
    createdAt,
    updatedAt: createdAt,
    ...(input.type === 'ask' && { categories: [], answerCount: 0, closed: false }),
  };
  return buildEditedPost(services, emptyPost, input, knownPhotos);
}

/** The fields from which `newPostSchema` would create `post`. */
export function toPostFields(post: PostDetail): PostFields {
  return {
    ...post,
    photoIds: post.photos.map((photo) => photo.id),
    sections: post.sections.map(({ id, heading, body, photos, tipId }) => {
      return { id, heading, body, tipId, photoIds: photos.map((photo) => photo.id) };
    }),
  };
}
