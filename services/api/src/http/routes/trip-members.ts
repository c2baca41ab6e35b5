import { tripMemberEndpoints } from '@wayword/contract/endpoints/trip-members';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../domain/context';
import {
  acceptInvitation,
  declineInvitation,
} from '../../domain/trip-member/respond-to-invitation';
import { inviteFollower } from '../../domain/trip-member/invite-follower';
import { joinTrip, previewInvite } from '../../domain/trip-member/join-trip';
import { leaveTrip, removeMember } from '../../domain/trip-member/remove-member';
import { resetInviteToken } from '../../domain/trip-member/reset-invite-token';
import { addRoute } from '../add-route';

export function addTripMemberRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, tripMemberEndpoints.previewInvite, ({ userId, params }) =>
    previewInvite(context, userId, params.inviteToken),
  );

  addRoute(app, tripMemberEndpoints.joinTrip, ({ userId, params }) =>
    joinTrip(context, userId, params.inviteToken),
  );

  addRoute(app, tripMemberEndpoints.resetInviteToken, ({ userId, params }) =>
    resetInviteToken(context, userId, params.id),
  );

  addRoute(app, tripMemberEndpoints.removeMember, ({ userId, params }) =>
    params.userId === userId
      ? leaveTrip(context, userId, params.id)
      : removeMember(context, userId, params.id, params.userId),
  );

  addRoute(app, tripMemberEndpoints.inviteFollower, ({ userId, params }) =>
    inviteFollower(context, userId, params.id, params.userId),
  );

  addRoute(app, tripMemberEndpoints.acceptInvitation, ({ userId, params }) =>
    acceptInvitation(context, userId, params.id),
  );

  addRoute(app, tripMemberEndpoints.declineInvitation, ({ userId, params }) =>
    declineInvitation(context, userId, params.id),
  );
}
