import type { UserSummary } from '@wayword/contract/user';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/paged-list';
import { UserRow } from '@/components/people/user-row';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { usePendingAction } from '@/components/use-run-action';
import { useBlockedUsers } from '@/lib/people/people-hooks';
import { isolateDirection } from '@/lib/text-direction';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { navigateBack } from '@/ui/navigate-back';
import { Screen } from '@/ui/screen';
import { useToast } from '@/ui/toast';

function UnblockButton({ user }: { user: UserSummary }): ReactNode {
  const [isPending, runAction] = usePendingAction();
  const showToast = useToast();

  async function unblockUser(): Promise<void> {
    await runAction(async (actions) => {
      await actions.unblockUser(user.id);
      showToast(`${isolateDirection(user.displayName)} is unblocked.`);
    });
  }

  return (
    <Button
      label="Unblock"
      accessibilityLabel={`Unblock ${user.displayName}`}
      variant="outline"
      size="small"
      loading={isPending}
      onPress={unblockUser}
    />
  );
}

export function BlockedUsersScreen(): ReactNode {
  const blockedUsers = useBlockedUsers();
  return (
    <Screen
      header={<Header title="Blocked people" fallbackHref="/settings" />}
      banner={<OfflineBanner />}
    >
      <PagedList
        list={blockedUsers}
        renderItem={({ item }) => (
          <UserRow
            user={item}
            opensProfile={false}
            action={<UnblockButton key={item.id} user={item} />}
          />
        )}
        emptyState={
          <EmptyState
            icon={Ban}
            title="Nobody is blocked"
            message="To block someone, open the menu on their profile."
            action={{ label: 'Done', onPress: () => navigateBack('/settings') }}
          />
        }
      />
    </Screen>
  );
}
