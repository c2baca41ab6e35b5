import * as z from 'zod';

import { idSchema } from '../fields';

/** One JSON route. The server's handlers and the OpenAPI file are both built from it. */
export type Endpoint = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** `account` needs an access token; `profile` also needs a finished Profile setup. */
  access: 'public' | 'account' | 'profile';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body of the 200 reply. Without it or `downloadTypes`, the reply is 204. */
  response?: z.ZodType;
  /** Replaces the default JSON body limit. */
  bodyLimitBytes?: number;
  /** Marks a multipart upload with a `file` part, and names its optional text parts. */
  uploadFields?: readonly string[];
  /** The media types of a reply that is a file. */
  downloadTypes?: readonly string[];
};

export const idParamsSchema = z.object({ id: idSchema });
