import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { FastifyRequest } from 'fastify';

import { createFieldError } from '../domain/domain-error';
import { throwStorageUnavailable } from '../media/media-store';
import { ServiceUnavailableError } from '../service-unavailable-error';
import { formatMegabytes } from './error-handler';

const partLimits = { files: 1, fields: 10, fieldSize: 1024 };

/** The text parts, before or after the file. They are not validated. */
type UploadFields = Record<string, unknown>;

/** Reads a multipart body with one `file` part of at most `maxBytes`, passed to `writeChunk`. */
async function receiveUpload(
  request: FastifyRequest,
  maxBytes: number,
  writeChunk: (chunk: Buffer) => unknown,
): Promise<UploadFields> {
  if (!request.isMultipart()) {
    const message = 'Send the file as multipart/form-data.';
    throw createFieldError('file', message, 'unsupported_media_type');
  }

  const fields: UploadFields = {};
  let hasFile = false;
  let isTruncated = false;
  try {
    for await (const part of request.parts({ limits: { ...partLimits, fileSize: maxBytes } })) {
      if (part.type === 'field') {
        fields[part.fieldname] = part.value;
      } else {
        for await (const chunk of part.file) await writeChunk(chunk);
        hasFile = true;
        isTruncated = part.file.truncated;
      }
    }
  } catch (error) {
    if (error instanceof ServiceUnavailableError) throw error;
    isTruncated ||= error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    if (!isTruncated) throw createFieldError('file', 'The upload must be one complete file.');
  }

  if (isTruncated) {
    const message = `The file can be at most ${formatMegabytes(maxBytes)}.`;
    throw createFieldError('file', message, 'payload_too_large');
  }
  if (!hasFile) throw createFieldError('file', 'Choose a file.');
  return fields;
}

/** Reads the uploaded file into memory. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  await receiveUpload(request, maxBytes, (chunk) => chunks.push(chunk));
  return Buffer.concat(chunks);
}

/** Keeps the uploaded file on disk until `work` settles, so that waiting uploads hold no memory. */
export async function withUploadOnDisk<Result>(
  request: FastifyRequest,
  maxBytes: number,
  work: (path: string, fields: UploadFields) => Promise<Result>,
): Promise<Result> {
  const path = join(tmpdir(), `wayword-upload-${randomUUID()}`);
  const file = await open(path, 'ax', 0o600).catch(throwStorageUnavailable);
  try {
    const fields = await receiveUpload(request, maxBytes, (chunk) =>
      file.appendFile(chunk).catch(throwStorageUnavailable),
    );
    return await work(path, fields);
  } finally {
    await file.close();
    await rm(path, { force: true });
  }
}
