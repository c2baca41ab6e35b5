import type { Trip, TripMember } from '@wayword/contract/trip';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { UserRow } from '@/components/people/user-row';
import { usePendingAction } from '@/components/use-run-action';
import { useMe } from '@/lib/session/session-hooks';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';

const roleLabels = { owner: 'Owner', editor: 'Editor' };

export function MemberRow({
  trip,
  member: { userId, role, user },
}: {
  trip: Trip;
  member: TripMember;
}): ReactNode {
  const me = useMe();
  const [isRemoving, runAction] = usePendingAction();
  const requestConfirmation = useConfirm();
  const name = user?.displayName ?? 'Hidden traveller';

  async function removeMember(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message:
        'What they added stays. The invite link is replaced, so the old one stops working for everyone.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) await runAction((actions) => actions.removeMember(trip.id, userId));
  }

  const removeButton = trip.ownerId === me.id && role === 'editor' && (
    <Button
      label="Remove"
      accessibilityLabel={`Remove ${name}`}
      variant="dangerText"
      size="small"
      loading={isRemoving}
      onPress={removeMember}
    />
  );
  if (user === null) {
    return (
      <ListRow
        title={name}
        subtitle={roleLabels[role]}
        leading={<IconTile icon={User} hue="neutral" />}
        action={removeButton}
      />
    );
  }
  return (
    <UserRow
      user={user}
      subtitle={userId === me.id ? `${roleLabels[role]} · You` : roleLabels[role]}
      action={removeButton}
    />
  );
}
