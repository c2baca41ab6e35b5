import sharp from 'sharp';

import type { ApiClient } from './api-client';

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function buildPhotoForm(bytes: Buffer, id?: string) {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  if (id) form.set('id', id);
  return form;
}

export async function uploadPhoto(owner: ApiClient, bytes?: Buffer) {
  const body = buildPhotoForm(bytes ?? (await createImage().jpeg().toBuffer()));
  return owner.call('uploadPhoto', { body });
}
