import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { hasShareSheet } from '@/lib/device/share-sheet';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Spinner } from '@/ui/spinner';
import { Text } from '@/ui/text';

import { useStyles } from './link-sheet.styles';
import { useCopyLink, useShareLink, type OutgoingLink } from './use-share-link';

type LinkSheetProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  description: string;
  /** Undefined until the server has created the link. */
  url: string | undefined;
  /** The text that is shared before `url`. */
  message: string;
  /** Further ways to send the link, shown once `url` exists. */
  children?: ReactNode;
};

export function LinkSheet({
  description,
  url,
  message,
  children,
  ...sheetProps
}: LinkSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Text>{description}</Text>
      {url ? (
        <>
          <LinkActions url={url} message={message} />
          {children}
        </>
      ) : (
        <PendingLink />
      )}
    </Sheet>
  );
}

function LinkActions({ url, message }: OutgoingLink): ReactNode {
  const styles = useStyles();
  const copyLink = useCopyLink();
  const shareLink = useShareLink();
  const canShare = hasShareSheet();
  return (
    <>
      <View style={styles.linkBox}>
        <Text selectable variant="bodySmall" color="textStrong" style={styles.fill}>
          {url}
        </Text>
      </View>
      <ButtonRow>
        <Button
          label="Copy link"
          icon={Copy}
          variant={canShare ? 'outline' : 'primary'}
          onPress={() => copyLink(url)}
          fill
        />
        {canShare && (
          <Button label="Share" icon={Share} onPress={() => shareLink({ url, message })} fill />
        )}
      </ButtonRow>
    </>
  );
}

function PendingLink(): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (!isOnline)
    return <Notice message="You’re offline. This is saved, and its link comes when it syncs." />;
  return (
    <View style={styles.linkBox}>
      <Spinner />
      <Text variant="bodySmall" style={styles.fill}>
        Your link comes when this syncs…
      </Text>
    </View>
  );
}
