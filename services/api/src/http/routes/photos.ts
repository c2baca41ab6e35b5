import { postEndpoints } from '@wayword/contract/endpoints/posts';
import { idSchema } from '@wayword/contract/fields';
import { byteLimits } from '@wayword/contract/limits';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import type { Context } from '../../domain/context';
import { DomainError } from '../../domain/domain-error';
import { storePhoto } from '../../domain/photo/store-photo';
import { consumeRateLimit } from '../../domain/rate-limit';
import { rateLimits } from '../../domain/rate-limit-table';
import { isObjectName } from '../../media/photo-url';
import { addRoute } from '../add-route';
import { withUploadOnDisk } from '../read-upload';

const uploadFieldsSchema = z.object({ id: idSchema.optional() });

const mediaHeaders = {
  'content-type': 'image/jpeg',
  // A shared cache would keep serving a photo after its deletion.
  'cache-control': 'private, max-age=31536000, immutable',
  'cross-origin-resource-policy': 'cross-origin',
  'x-content-type-options': 'nosniff',
};

export function addPhotoRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, postEndpoints.uploadPhoto, async ({ userId, request }) => {
    await consumeRateLimit(context.database, rateLimits.photoUploadsPerUser, userId);
    return withUploadOnDisk(request, byteLimits.photo, (path, fields) =>
      storePhoto(context, userId, path, uploadFieldsSchema.parse(fields).id),
    );
  });

  // The random key is the credential: only those who may see a photo are given its URL.
  app.get<{ Params: { name: string } }>('/media/:name', async ({ params }, reply) => {
    const bytes = isObjectName(params.name) && (await context.mediaStore.getObject(params.name));
    if (!bytes) throw new DomainError('not_found', 'This photo isn’t available.');
    return reply.headers(mediaHeaders).send(bytes);
  });
}
