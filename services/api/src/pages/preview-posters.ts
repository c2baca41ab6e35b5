import { countryCodeSchema } from '@wayword/contract/country';
import { drawPoster } from '@wayword/tokens/posters';
import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';
import * as z from 'zod';

import { DomainError } from '../domain/domain-error';

const previewSize = { width: 1200, height: 630 };
const posterNameSchema = z.union([z.literal('world'), countryCodeSchema]);

interface PreviewImage {
  url: string;
  width: number;
  height: number;
}

/** The picture in a chat app's preview of a link. Its URL holds no token. */
export function getPreviewPoster(publicUrl: string, country: string | null): PreviewImage {
  return { url: `${publicUrl}/posters/${country ?? 'world'}.jpg`, ...previewSize };
}

function renderPoster(name: string): Promise<Buffer> {
  const svg = drawPoster({ seed: name, country: name, ...previewSize });
  return sharp(Buffer.from(svg)).jpeg({ chromaSubsampling: '4:4:4' }).toBuffer();
}

export function addPreviewPosters(app: FastifyInstance): void {
  // There is one poster per country, which bounds this cache.
  const postersByName = new Map<string, Promise<Buffer>>();

  app.get<{ Params: { name: string } }>('/posters/:name.jpg', async ({ params }, reply) => {
    const name = posterNameSchema.safeParse(params.name).data;
    if (!name) throw new DomainError('not_found', 'There’s no such picture.');
    if (!postersByName.has(name)) postersByName.set(name, renderPoster(name));
    reply.type('image/jpeg').header('cache-control', 'public, max-age=604800');
    reply.header('cross-origin-resource-policy', 'cross-origin');
    return postersByName.get(name);
  });
}
