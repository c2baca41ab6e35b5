import { randomUUID } from 'node:crypto';

import { getResponderName, type Answer, type NewAnswer } from '@wayword/contract/answer';
import type { PostDetail } from '@wayword/contract/post';
import type { PostChanges } from '@wayword/contract/post-input';

import {
  buildPage,
  generateToken,
  getUserSummary,
  isBlockedPair,
  MEMORY_SERVER_URL,
  notifyUser,
  RequestError,
  setPointsHeld,
  type HandlerInput,
  type Handlers,
  type ServerState,
} from './state';

export function isPublic(post: PostDetail) {
  return post.visibility === 'public' && post.status === 'published';
}

/** The post as `viewerId` may read it. */
export function findVisiblePost(
  state: ServerState,
  viewerId: string,
  postId: string | null | undefined,
): PostDetail | undefined {
  const post = state.posts.get(postId!);
  if (!post || post.authorId === viewerId) return post;
  if (!isPublic(post) || isBlockedPair(state, viewerId, post.authorId)) return undefined;
  return { ...post, answerUrl: undefined, travelFrom: undefined, travelTo: undefined };
}

function requirePost({ state, userId, params }: HandlerInput) {
  const post = findVisiblePost(state, userId, params.id);
  if (!post) throw new RequestError('not_found');
  return post;
}

function requireOwnPost(input: HandlerInput) {
  const post = requirePost(input);
  if (post.authorId !== input.userId) throw new RequestError('forbidden');
  return post;
}

function requirePhotos(state: ServerState, photoIds: string[] = []) {
  if (photoIds.some((id) => !state.photos.has(id))) {
    const message = 'A photo has not been uploaded.';
    throw new RequestError('invalid_request', message, { photoIds: message });
  }
  return photoIds.map((id) => state.photos.get(id)!);
}

function updatePublishingPoints(state: ServerState, post: PostDetail, isHeld: boolean) {
  if (post.type !== 'ask')
    setPointsHeld(state, post.authorId, `${post.type}_published`, post.id, isHeld);
}

function savePost(
  state: ServerState,
  previous: PostDetail,
  { photoIds, sections, ...fields }: PostChanges,
) {
  const post = { ...previous, ...fields, updatedAt: state.getInstant() } as PostDetail;
  if (photoIds) post.photos = requirePhotos(state, photoIds);
  if (sections) {
    post.sections = sections.map((section, position) => {
      const photos = requirePhotos(state, section.photoIds);
      const tip = state.posts.get(section.tipId!) ?? null;
      const photoUrls = photos.map(({ url }) => url);
      return { ...section, position, photos, photoUrls, tip, tipId: tip?.id ?? null };
    });
  }
  if (post.type === 'guide') post.sectionCount = post.sections.length;
  if (post.type === 'ask') post.travelMonth = post.travelFrom?.slice(0, 7) ?? null;
  state.posts.set(post.id, post);
  updatePublishingPoints(state, post, isPublic(post));
  return post;
}

export function addAnswer(
  state: ServerState,
  askId: string,
  input: NewAnswer,
  responder: Pick<Answer, 'author' | 'guestName'>,
) {
  const ask = state.posts.get(askId)!;
  if (ask.closed) throw new RequestError('ask_closed', 'This ask is closed.');
  const answer: Answer = {
    ...input,
    ...responder,
    askId,
    authorId: responder.author?.id ?? null,
    source: responder.author ? 'app' : 'link',
    tips: input.tips.map((tip) => ({ ...tip, answerId: input.id, url: tip.url ?? null })),
    createdAt: state.getInstant(),
  };
  state.answers.set(answer.id, answer);
  ask.answerCount! += 1;
  if (answer.authorId === ask.authorId) return answer;

  if (answer.authorId) setPointsHeld(state, answer.authorId, 'answer_given', askId);
  const event = { type: 'answer.created', postId: askId, answerId: answer.id } as const;
  notifyUser(state, ask.authorId, event, {
    actor: answer.author,
    actorName: getResponderName(answer),
    subjectName: ask.city,
  });
  return answer;
}

export const postHandlers: Handlers = {
  createPost({ state, userId, body }) {
    if (state.deletedIds.has(body.id)) throw new RequestError('not_found');
    if (state.posts.has(body.id)) return state.posts.get(body.id);
    const answerUrl = `${MEMORY_SERVER_URL}/a/${generateToken()}`;
    const defaults: Partial<PostDetail> = {
      ...{ title: null, placeName: null, country: null, lat: null, lng: null, budgetBand: null },
      ...(body.type === 'ask' && { categories: [], answerCount: 0, closed: false, answerUrl }),
      authorId: userId,
      author: getUserSummary(state, userId),
      category: 'other',
      status: 'published',
      photos: [],
      sections: [],
      saveCount: 0,
      revisionId: body.id,
      createdAt: state.getInstant(),
    };
    return savePost(state, defaults as PostDetail, body);
  },
  getPost: requirePost,
  updatePost(input) {
    const post = requireOwnPost(input);
    const { baseRevisionId = post.revisionId, revisionId = randomUUID(), ...changes } = input.body;
    if (input.state.revisionIds.has(revisionId)) return post;
    if (post.type === 'guide' && baseRevisionId !== post.revisionId) {
      throw new RequestError('guide_conflict', 'This guide was changed on another device.');
    }
    const editedPost = savePost(input.state, post, { ...changes, revisionId });
    input.state.revisionIds.add(revisionId);
    return editedPost;
  },
  deletePost(input) {
    const { state, params } = input;
    if (state.deletedIds.has(params.id)) return;
    updatePublishingPoints(state, requireOwnPost(input), false);
    state.posts.delete(params.id);
    state.deletedIds.add(params.id);
  },
  listAnswers(input) {
    const ask = requirePost(input);
    const answers = [...input.state.answers.values()].filter(({ askId }) => askId === ask.id);
    return buildPage(answers.reverse(), input.query.cursor);
  },
  createAnswer(input) {
    const { state, userId, body } = input;
    const ask = requirePost(input);
    if (state.deletedIds.has(body.id)) throw new RequestError('not_found');
    const responder = { author: getUserSummary(state, userId), guestName: null };
    return state.answers.get(body.id) ?? addAnswer(state, ask.id, body, responder);
  },
  removeAnswer(input) {
    const { state, userId, params } = input;
    const ask = requirePost(input);
    const answer = state.answers.get(params.answerId);
    if (!answer) return;
    if (userId !== ask.authorId && userId !== answer.authorId) throw new RequestError('forbidden');
    state.answers.delete(answer.id);
    state.deletedIds.add(answer.id);
    state.posts.get(ask.id)!.answerCount! -= 1;
  },
  uploadPhoto({ state, body }) {
    const id = body.get('id') ?? randomUUID();
    const url = `${MEMORY_SERVER_URL}/media/${id}.jpg`;
    const cardUrl = `${MEMORY_SERVER_URL}/media/${id}-card.jpg`;
    state.photos.set(id, { id, storageKey: id, url, cardUrl, width: 1600, height: 1200 });
    return state.photos.get(id);
  },
};
