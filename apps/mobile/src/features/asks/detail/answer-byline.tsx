import { getResponderName, type Answer } from '@wayword/contract/answer';
import type { ReactNode } from 'react';

import { isolateDirection } from '@/lib/text-direction';
import { Text } from '@/ui/text';

import { formatAnswerOrigin } from '../ask-text';

/** "Marta · by link · just now". */
export function AnswerByline({ answer }: { answer: Answer }): ReactNode {
  return (
    <Text variant="caption" align="left">
      <Text variant="caption" weight={600} color="textBody">
        {isolateDirection(getResponderName(answer))}
      </Text>
      {` · ${formatAnswerOrigin(answer)}`}
    </Text>
  );
}
