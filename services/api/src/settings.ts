import { resolve } from 'node:path';

import ipaddr from 'ipaddr.js';
import * as z from 'zod';

import { StartupError } from './startup-error';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const commaSeparatedSchema = z.string().transform((value) =>
  value
    .split(',')
    .map((entry) => entry.trim())
    .filter((entry) => entry !== ''),
);

function buildIntegerSchema(min: number, max: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const jsonSchema = z.string().transform((value, context): unknown => {
  try {
    return JSON.parse(value);
  } catch {
    context.addIssue('must be valid JSON');
    return z.NEVER;
  }
});

const oidcProviderSchema = z.strictObject({
  id: z.string().regex(/^[\w-]{1,40}$/, 'must be 1 to 40 letters, digits, "-" or "_"'),
  name: z.string().min(1),
  issuer: httpUrlSchema,
  clientId: z.string().min(1),
});

const trustProxySchema = z.union(
  [
    // `true` trusts private peers only. Trusting every peer would let a client forge its address.
    z.stringbool().transform((isEnabled) => (isEnabled ? ['loopback', 'uniquelocal'] : [])),
    commaSeparatedSchema.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))),
  ],
  { error: 'must be true, false, or a list of proxy addresses or CIDRs' },
);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: buildIntegerSchema(2, 500).default(10),
  PUBLIC_URL: httpUrlSchema
    .transform((value) => new URL(value))
    .refine((url) => url.href === `${url.origin}/`, 'must be an origin, with no path or query')
    .transform((url) => url.origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z
    .string()
    .regex(/^([^\s@<>]+@[^\s@<>]+|.*<[^\s@<>]+@[^\s@<>]+>)$/, 'must be an e-mail address'),
  HOST: z.string().default('0.0.0.0'),
  PORT: buildIntegerSchema(0, 65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUST_PROXY: trustProxySchema.default([]),
  MEDIA_DIR: z.string().optional(),
  OIDC_PROVIDERS: jsonSchema.pipe(z.array(oidcProviderSchema)).default([]),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/, 'must be a URL with {z}, {x} and {y}')
    .optional(),
  MAP_ATTRIBUTION: z.string().optional(),
  UNFURL_ALLOWED_NETWORKS: commaSeparatedSchema
    .refine((entries) => entries.every(ipaddr.isValidCIDR), 'must be a list of CIDRs')
    .default([]),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be a team id, a dot and a bundle identifier')
    .optional(),
});

const s3Schema = z
  .object({
    S3_ENDPOINT: httpUrlSchema,
    S3_BUCKET: z.string(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
    MEDIA_DIR: z.never('cannot be combined with S3_* settings').optional(),
  })
  .transform((values) => ({
    endpoint: values.S3_ENDPOINT,
    bucket: values.S3_BUCKET,
    region: values.S3_REGION,
    accessKeyId: values.S3_ACCESS_KEY_ID,
    secretAccessKey: values.S3_SECRET_ACCESS_KEY,
  }));

const androidAppSchema = z
  .object({
    ANDROID_APP_PACKAGE: z.string().regex(/^\w+(\.\w+)+$/, 'must be an Android package name'),
    ANDROID_APP_FINGERPRINTS: commaSeparatedSchema.refine(
      (entries) => entries.every((entry) => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/i.test(entry)),
      'must be a list of SHA-256 certificate fingerprints',
    ),
  })
  .transform((values) => ({
    packageName: values.ANDROID_APP_PACKAGE,
    fingerprints: values.ANDROID_APP_FINGERPRINTS.map((entry) => entry.toUpperCase()),
  }));

export type Environment = Record<string, string | undefined>;
export type OidcProvider = z.output<typeof oidcProviderSchema>;
export type S3Settings = z.output<typeof s3Schema>;

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  /** Origin without a trailing slash. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  contactEmail: string;
  host: string;
  port: number;
  logLevel: string;
  /** Address ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  /** Absolute path. Unused when `s3` is set. */
  mediaDirectory: string;
  s3: S3Settings | undefined;
  oidcProviders: OidcProvider[];
  mapTileUrl: string | undefined;
  mapAttribution: string | undefined;
  unfurlAllowedNetworks: string[];
  iosAppId: string | undefined;
  androidApp: z.output<typeof androidAppSchema> | undefined;
}

function parseVariables<Output>(schema: z.ZodType<Output>, variables: Environment): Output {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) =>
    String(path[0]) in variables
      ? `${path.join('.')}: ${message}`
      : `${path.join('.')} is required`,
  );
  throw new StartupError(`Invalid settings: ${problems.join('; ')}`);
}

/** A group is optional as a whole: setting one variable with `prefix` requires the others. */
function parseGroup<Output>(
  schema: z.ZodType<Output>,
  prefix: string,
  variables: Environment,
): Output | undefined {
  const isConfigured = Object.keys(variables).some((name) => name.startsWith(prefix));
  return isConfigured ? parseVariables(schema, variables) : undefined;
}

/** Validates `environment`, where a blank value counts as unset. Throws `StartupError`. */
export function parseSettings(environment: Environment): Settings {
  const variables = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()] as const)
      .filter(([, value]) => value),
  );
  const values = parseVariables(environmentSchema, variables);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    publicUrl: values.PUBLIC_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    contactEmail: values.CONTACT_EMAIL ?? values.MAIL_FROM.replace(/^.*<|>$/g, ''),
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
    trustedProxies: values.TRUST_PROXY,
    mediaDirectory: resolve(values.MEDIA_DIR ?? '.data/media'),
    s3: parseGroup(s3Schema, 'S3_', variables),
    oidcProviders: values.OIDC_PROVIDERS,
    mapTileUrl: values.MAP_TILE_URL,
    mapAttribution: values.MAP_ATTRIBUTION,
    unfurlAllowedNetworks: values.UNFURL_ALLOWED_NETWORKS,
    iosAppId: values.IOS_APP_ID,
    androidApp: parseGroup(androidAppSchema, 'ANDROID_APP_', variables),
  };
}
