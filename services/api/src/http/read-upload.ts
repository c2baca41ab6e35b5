import type { FastifyRequest } from 'fastify';

import { createFieldError } from '../domain/domain-error';
import { formatMegabytes } from './error-handler';

const partLimits = { files: 1, fields: 10, fieldSize: 1024 };

export interface Upload {
  bytes: Buffer;
  filename: string;
  /** The text parts, before or after the file. They are not validated. */
  fields: Record<string, unknown>;
}

/** Reads a multipart body with one `file` part of at most `maxBytes`. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  if (!request.isMultipart()) {
    const message = 'Send the file as multipart/form-data.';
    throw createFieldError('file', message, 'unsupported_media_type');
  }

  const fields: Upload['fields'] = {};
  let file: Omit<Upload, 'fields'> | undefined;
  let isTruncated = false;
  try {
    for await (const part of request.parts({ limits: { ...partLimits, fileSize: maxBytes } })) {
      if (part.type === 'field') {
        fields[part.fieldname] = part.value;
      } else {
        file = { bytes: await part.toBuffer(), filename: part.filename };
        isTruncated = part.file.truncated;
      }
    }
  } catch (error) {
    isTruncated = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    if (!isTruncated) throw createFieldError('file', 'The upload must be one complete file.');
  }

  if (isTruncated) {
    const message = `The file can be at most ${formatMegabytes(maxBytes)}.`;
    throw createFieldError('file', message, 'payload_too_large');
  }
  if (!file) throw createFieldError('file', 'Choose a file.');
  return { ...file, fields };
}
