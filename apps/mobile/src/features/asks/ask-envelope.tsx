import { categoryLabels } from '@wayword/contract/fields';
import type { Post } from '@wayword/contract/post';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FailedChangeList } from '@/components/sync/failed-change-list';
import { AirmailStripe } from '@/ui/airmail-stripe';
import { Card } from '@/ui/card';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

import { useStyles } from './ask-envelope.styles';
import { formatAskSummary } from './ask-text';

export function AskEnvelope({ ask }: { ask: Post }): ReactNode {
  const styles = useStyles();
  const categoryNames = (ask.categories ?? []).map((category) => categoryLabels[category]);
  const isPrivate = ask.visibility === 'private';
  return (
    <Card padded={false}>
      <AirmailStripe />
      <View style={styles.content}>
        <Text variant="overline" color="airmail">
          {formatAskSummary(ask)}
        </Text>
        <Text selectable variant="heading">
          {ask.body}
        </Text>
        {categoryNames.length > 0 && (
          <Text variant="caption">Looking for: {categoryNames.join(', ')}</Text>
        )}
        {(isPrivate || ask.closed) && (
          <View style={styles.tags}>
            {ask.closed && <Tag label="Closed" icon={Lock} background="sunken" />}
            {isPrivate && (
              <Tag label="Only people with your link" icon={Link} background="sunken" />
            )}
          </View>
        )}
        <FailedChangeList subjectId={ask.id} />
      </View>
    </Card>
  );
}
