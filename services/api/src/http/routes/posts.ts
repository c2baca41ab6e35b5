import { postEndpoints } from '@wayword/contract/endpoints/posts';
import type { FastifyInstance } from 'fastify';

import { answerInApp } from '../../domain/answer/answer-in-app';
import { listAnswers } from '../../domain/answer/list-answers';
import { removeAnswer } from '../../domain/answer/remove-answer';
import { resolveAnswerLink } from '../../domain/answer/resolve-answer-link';
import type { Context } from '../../domain/context';
import { createPost } from '../../domain/post/create-post';
import { deletePost } from '../../domain/post/delete-post';
import { getPost } from '../../domain/post/get-post';
import { updatePost } from '../../domain/post/update-post';
import { addRoute } from '../add-route';

export function addPostRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, postEndpoints.createPost, ({ userId, body }) => createPost(context, userId, body));

  addRoute(app, postEndpoints.getPost, ({ userId, params }) => getPost(context, userId, params.id));

  addRoute(app, postEndpoints.updatePost, ({ userId, params, body }) =>
    updatePost(context, userId, params.id, body),
  );

  addRoute(app, postEndpoints.deletePost, ({ userId, params }) =>
    deletePost(context, userId, params.id),
  );

  addRoute(app, postEndpoints.resolveAnswerLink, ({ userId, params }) =>
    resolveAnswerLink(context, userId, params.token),
  );

  addRoute(app, postEndpoints.listAnswers, ({ userId, params, query }) =>
    listAnswers(context, userId, params.id, query.cursor),
  );

  addRoute(app, postEndpoints.createAnswer, ({ userId, params, body }) =>
    answerInApp(context, userId, params.id, body),
  );

  addRoute(app, postEndpoints.removeAnswer, ({ userId, params }) =>
    removeAnswer(context, userId, params.id, params.answerId),
  );
}
