import { getFallbackTitle } from '@wayword/contract/item-creation';
import { formatLinkHost } from '@wayword/contract/link';
import { parseMapLink } from '@wayword/contract/map-link';
import type { SharedLink } from '@wayword/contract/shared-text';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '@/components/photos/photo-image';
import type { LinkPreviewState } from '@/lib/trips/use-link-preview';
import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { Spinner } from '@/ui/spinner';
import { Text } from '@/ui/text';

import { useStyles } from './link-preview-card.styles';

const statusMessages: Partial<Record<LinkPreviewState['status'], string>> = {
  offline: 'Save it now. Its title and picture follow when you’re back online.',
  failed: 'This page gave us no preview. You can still save the link.',
};

type LinkPreviewCardProps = LinkPreviewState & { link: SharedLink };

export function LinkPreviewCard({ link, status, preview }: LinkPreviewCardProps): ReactNode {
  const styles = useStyles();
  const mapPlace = parseMapLink(link.url);
  const hasPin = Boolean(mapPlace?.pin) || typeof preview?.lat === 'number';
  const host = formatLinkHost(link.url);
  // A map link is read on the device, so it does not depend on the preview.
  const statusMessage = mapPlace ? undefined : statusMessages[status];

  return (
    <Card padded={false}>
      {preview?.imageUrl ? (
        <PhotoImage
          url={preview.imageUrl}
          accessibilityLabel="The page’s picture"
          style={styles.picture}
        />
      ) : null}
      <View style={styles.body}>
        <View style={styles.row}>
          <IconTile icon={hasPin ? MapPin : Globe} />
          <View style={styles.texts}>
            <Text variant="subheading">
              {preview?.title ?? getFallbackTitle({ url: link.url, fallbackTitle: link.title })}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {hasPin ? `${host} · with its pin` : host}
            </Text>
          </View>
          {status === 'loading' && <Spinner />}
        </View>
        {statusMessage && <Text variant="bodySmall">{statusMessage}</Text>}
      </View>
    </Card>
  );
}
