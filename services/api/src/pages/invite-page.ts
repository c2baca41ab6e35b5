import { formatDateRange } from '@wayword/contract/date-format';
import { getFirstName } from '@wayword/contract/user';
import { drawPoster } from '@wayword/tokens/posters';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../domain/context';
import { DomainError } from '../domain/domain-error';
import { isLinkToken } from '../domain/token';
import { findInvitePreview } from '../postgres/trips/trip-invites';
import { getPreviewPoster } from './preview-posters';
import { sendPage } from './send-page';

export function addInvitePage(app: FastifyInstance, { database, settings }: Context): void {
  app.get<{ Params: { token: string } }>('/i/:token', async ({ params: { token } }, reply) => {
    const trip = isLinkToken(token) && (await findInvitePreview(database, token, null));
    if (!trip) {
      const message =
        'The invite may have been reset, or cut short. Ask your friend for a new link.';
      throw new DomainError('not_found', message);
    }

    const title = `Join ${getFirstName(trip.ownerName)}’s trip to ${trip.destination}`;
    return sendPage(reply, 'invite', {
      title,
      token,
      trip,
      dates: formatDateRange(trip.startDate, trip.endDate),
      posterSvg: drawPoster({ seed: trip.destination, country: trip.country }),
      preview: {
        title,
        description: 'Add your tips and plan the days together on Wayword.',
        url: `${settings.publicUrl}/i/${token}`,
        image: getPreviewPoster(settings.publicUrl, trip.country),
      },
    });
  });
}
