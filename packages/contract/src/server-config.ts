import * as z from 'zod';

const identityProviderSchema = z.object({
  id: z.string(),
  name: z.string(),
  issuer: z.string(),
  clientId: z.string(),
});
export type IdentityProvider = z.infer<typeof identityProviderSchema>;

/** The operator's settings that the app needs. */
export const serverConfigSchema = z
  .object({
    publicUrl: z.string(),
    providers: z.array(identityProviderSchema),
    mapTileUrl: z.string().nullable(),
    mapAttribution: z.string().nullable(),
    contactEmail: z.string(),
  })
  .meta({ id: 'ServerConfig' });
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** On health replies: the server's clock in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-wayword-time';
