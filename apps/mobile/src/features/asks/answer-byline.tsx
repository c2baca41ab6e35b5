import { getResponderName, type Answer } from '@wayword/contract/answer';
import type { ReactNode } from 'react';

import { formatRelativeTime } from '@/lib/relative-time';
import { Text } from '@/ui/text';

/** "Marta · by link · just now". */
export function AnswerByline({ answer }: { answer: Answer }): ReactNode {
  return (
    <Text variant="caption" align="left">
      <Text variant="caption" weight={600} color="textBody">
        {getResponderName(answer)}
      </Text>
      {` · ${formatAnswerOrigin(answer)}`}
    </Text>
  );
}

export function formatAnswerOrigin({ source, createdAt }: Answer): string {
  const age = formatRelativeTime(createdAt);
  return source === 'link' ? `by link · ${age}` : age;
}
