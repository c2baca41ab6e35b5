import * as z from 'zod';

import { serverConfigSchema } from '../server-config';
import type { Endpoint } from './endpoint';

const healthSchema = z.object({ status: z.literal('ok') });

export const systemEndpoints = {
  checkHealth: {
    method: 'GET',
    path: '/healthz',
    summary: 'Check that the process is up',
    access: 'public',
    response: healthSchema,
  },
  checkReadiness: {
    method: 'GET',
    path: '/readyz',
    summary: 'Check that the database and photo storage answer',
    access: 'public',
    response: healthSchema,
  },
  getConfig: {
    method: 'GET',
    path: '/config',
    summary: 'Read the settings that the app needs',
    access: 'public',
    response: serverConfigSchema,
  },
} as const satisfies Record<string, Endpoint>;
