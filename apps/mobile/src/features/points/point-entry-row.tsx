import type { PointEntry } from '@wayword/contract/points';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatRelativeTime } from '@/lib/relative-time';
import { joinFacts } from '@/lib/text-direction';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { describePointEntry, formatPointAmount, reasonPresentations } from './point-reasons';

const subjectPaths = { post: '/posts', user: '/users' };

export function PointEntryRow({ entry }: { entry: PointEntry }): ReactNode {
  const { subject, amount } = entry;
  const { icon, hue } = reasonPresentations[entry.reason];
  const time = formatRelativeTime(entry.createdAt);
  return (
    <ListRow
      title={describePointEntry(entry)}
      subtitle={joinFacts([subject?.name, time])}
      leading={<IconTile icon={icon} hue={amount < 0 ? 'neutral' : hue} />}
      trailing={
        <Text variant="subheading" color={amount < 0 ? 'danger' : 'success'}>
          {formatPointAmount(amount)}
        </Text>
      }
      onPress={
        subject ? () => router.navigate(`${subjectPaths[subject.kind]}/${subject.id}`) : undefined
      }
    />
  );
}
