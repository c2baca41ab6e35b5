import { getResponderName, type Answer, type AnswerTip } from '@wayword/contract/answer';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FailedChangeList } from '@/components/sync/failed-change-list';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';

import { formatAnswerOrigin } from '../ask-text';
import { useStyles } from './answer-card.styles';
import { TipText } from './tip-text';

type AnswerCardProps = {
  answer: Answer;
  renderSaveButton: (tip: AnswerTip) => ReactNode;
  onOpenMenu: () => void;
};

export function AnswerCard({ answer, renderSaveButton, onOpenMenu }: AnswerCardProps): ReactNode {
  const styles = useStyles();
  const name = getResponderName(answer);
  return (
    <Card role="article" style={styles.card}>
      <View style={styles.row}>
        <Avatar name={name} url={answer.author?.avatarUrl} />
        <View style={styles.fill}>
          <Text role="heading" aria-level={2} variant="subheading" align="left">
            {name}
          </Text>
          <Text variant="caption">{formatAnswerOrigin(answer)}</Text>
        </View>
        <IconButton
          icon={Ellipsis}
          color="textMuted"
          label={`Options for the answer from ${name}`}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      </View>
      {answer.body ? <Text selectable>{answer.body}</Text> : null}
      {answer.tips.map((tip) => (
        <View key={tip.id} style={styles.tip}>
          <View style={styles.row}>
            <Text variant="heading" style={styles.fill}>
              {tip.placeName}
            </Text>
            {renderSaveButton(tip)}
          </View>
          <TipText tip={tip} />
        </View>
      ))}
      <FailedChangeList subjectId={answer.id} />
    </Card>
  );
}
