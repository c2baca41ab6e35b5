import * as z from 'zod';

import { answerSchema, newAnswerSchema } from '../answer';
import { idSchema } from '../fields';
import { createPageSchema, pageQuerySchema } from '../page';
import { photoSchema } from '../photo';
import { postDetailSchema } from '../post';
import { newPostSchema, postChangesSchema } from '../post-input';
import { idParamsSchema, type Endpoint } from './endpoint';

export const postEndpoints = {
  createPost: {
    method: 'POST',
    path: '/posts',
    summary: 'Create a tip, an ask or a guide',
    access: 'profile',
    body: newPostSchema,
    response: postDetailSchema,
  },
  getPost: {
    method: 'GET',
    path: '/posts/:id',
    summary: 'Read a post',
    access: 'account',
    params: idParamsSchema,
    response: postDetailSchema,
  },
  updatePost: {
    method: 'PATCH',
    path: '/posts/:id',
    summary: 'Edit, publish or hide a post; close or reopen an ask',
    access: 'profile',
    params: idParamsSchema,
    body: postChangesSchema,
    response: postDetailSchema,
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete a post',
    access: 'profile',
    params: idParamsSchema,
  },
  resolveAnswerLink: {
    method: 'GET',
    path: '/answer-links/:token',
    summary: 'Find the ask behind an answer link, if one may see it in the app',
    access: 'account',
    params: z.object({ token: z.string().regex(/^[\w-]{1,100}$/, 'This is not an answer link.') }),
    response: z.object({ postId: z.string() }),
  },
  listAnswers: {
    method: 'GET',
    path: '/posts/:id/answers',
    summary: 'List an ask’s answers, newest first',
    access: 'account',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(answerSchema),
  },
  createAnswer: {
    method: 'POST',
    path: '/posts/:id/answers',
    summary: 'Answer an ask',
    access: 'profile',
    params: idParamsSchema,
    body: newAnswerSchema,
    response: answerSchema,
  },
  removeAnswer: {
    method: 'DELETE',
    path: '/posts/:id/answers/:answerId',
    summary: 'Remove an answer, as the asker or its author',
    access: 'profile',
    params: idParamsSchema.extend({ answerId: idSchema }),
  },
  uploadPhoto: {
    method: 'POST',
    path: '/photos',
    summary: 'Upload a photo',
    access: 'account',
    uploadFields: ['id'],
    response: photoSchema,
  },
} as const satisfies Record<string, Endpoint>;
