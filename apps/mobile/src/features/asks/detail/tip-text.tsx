import type { AnswerTip } from '@wayword/contract/answer';
import { formatLinkHost } from '@wayword/contract/link';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';

import { useOpenLink } from '@/components/use-open-link';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { useStyles } from './tip-text.styles';

/** A tip's note and link, either of which may be absent. */
export function TipText({ tip: { note, url } }: { tip: AnswerTip }): ReactNode {
  const styles = useStyles();
  const openLink = useOpenLink();
  return (
    <>
      {note ? <Text selectable>{note}</Text> : null}
      {url ? (
        <Touchable role="link" onPress={() => openLink(url)} style={styles.link}>
          <Icon icon={ExternalLink} size="xs" color="action" />
          <Text variant="label" color="action" numberOfLines={1} style={styles.host}>
            {formatLinkHost(url)}
          </Text>
        </Touchable>
      ) : null}
    </>
  );
}
