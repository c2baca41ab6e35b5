import type { FastifyInstance } from 'fastify';

import type { Context } from '../../domain/context';
import { sharedLinkPatterns } from '../../pages/shared-links';

/** Serves the files with which iOS and Android verify that the app may open this host's links. */
export function addAppLinkRoutes(app: FastifyInstance, { settings }: Context): void {
  const { iosAppId, androidApp } = settings;

  if (iosAppId) {
    const components = sharedLinkPatterns.map((pattern) => ({ '/': pattern }));
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [iosAppId], components }] },
    }));
  }

  if (androidApp) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ]);
  }
}
