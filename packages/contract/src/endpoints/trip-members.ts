import * as z from 'zod';

import { idSchema } from '../fields';
import { invitePreviewSchema, tripSchema } from '../trip';
import { idParamsSchema, type Endpoint } from './endpoint';

const inviteParamsSchema = z.object({
  inviteToken: z.string().regex(/^[\w-]{1,100}$/, 'This is not an invite link.'),
});
const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const tripMemberEndpoints = {
  previewInvite: {
    method: 'GET',
    path: '/trips/join/:inviteToken',
    summary: 'Read whose trip an invite link opens',
    access: 'account',
    params: inviteParamsSchema,
    response: invitePreviewSchema,
  },
  joinTrip: {
    method: 'POST',
    path: '/trips/join/:inviteToken',
    summary: 'Join a trip as an editor',
    access: 'profile',
    params: inviteParamsSchema,
    response: tripSchema,
  },
  resetInviteToken: {
    method: 'POST',
    path: '/trips/:id/invite-token',
    summary: 'Replace the invite link, as the owner',
    access: 'profile',
    params: idParamsSchema,
    response: tripSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/trips/:id/members/:userId',
    summary: 'Leave a trip, or remove a member as its owner',
    access: 'profile',
    params: memberParamsSchema,
  },
  inviteFollower: {
    method: 'PUT',
    path: '/trips/:id/invitations/:userId',
    summary: 'Invite one of one’s followers',
    access: 'profile',
    params: memberParamsSchema,
  },
  acceptInvitation: {
    method: 'POST',
    path: '/trips/:id/invitation',
    summary: 'Accept an invitation',
    access: 'profile',
    params: idParamsSchema,
    response: tripSchema,
  },
  declineInvitation: {
    method: 'DELETE',
    path: '/trips/:id/invitation',
    summary: 'Decline an invitation',
    access: 'profile',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
