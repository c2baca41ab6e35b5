import type { Answer } from '@wayword/contract/answer';
import type { Post } from '@wayword/contract/post';
import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useMemo, useState, type ReactNode } from 'react';

import { PostHeader } from '@/components/post/post-header';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { useMe } from '@/lib/session/session-hooks';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Screen } from '@/ui/screen';

import { AnswerList } from './answer-list';
import { AnswerMenu } from './answer-menu';
import { AskLinkSheet } from './ask-link-sheet';
import { NoAnswers } from './no-answers';
import { OwnAskHeader } from './own-ask-header';
import { groupTipsByPlace } from './place-groups';
import { useAskAnswers } from './use-ask-answers';
import { useLinkSheet } from './use-link-sheet';
import { usePlaceSaving } from './use-place-saving';

export function AskDetailScreen({ ask }: { ask: Post }): ReactNode {
  const isAsker = useMe().id === ask.authorId;
  const answers = useAskAnswers(ask.id, isAsker);
  const places = useMemo(() => groupTipsByPlace(answers.items), [answers.items]);
  const saving = usePlaceSaving(ask);
  const linkSheet = useLinkSheet(ask, isAsker);
  const [menuAnswer, setMenuAnswer] = useState<Answer | null>(null);

  const hasAnswers = answers.items.length > 0 || Boolean(ask.answerCount);
  const canAnswer = !isAsker && !ask.closed;
  const canSaveAll =
    !answers.hasMore &&
    places.length > 1 &&
    places.some((place) => saving.listTripTitles(place).length === 0);

  return (
    <Screen
      header={
        isAsker ? (
          <OwnAskHeader ask={ask} hasAnswers={hasAnswers} onShare={linkSheet.open} />
        ) : (
          <PostHeader post={ask} />
        )
      }
      banner={<OfflineBanner />}
      footer={
        (canSaveAll || canAnswer) && (
          <ButtonRow>
            {canSaveAll && (
              <Button
                label="Save all"
                icon={BookmarkPlus}
                variant={canAnswer ? 'outline' : 'primary'}
                onPress={() => saving.savePlaces(places)}
                fill
              />
            )}
            {canAnswer && (
              <Button
                label="Answer"
                icon={PenLine}
                onPress={() => router.navigate(`/asks/${ask.id}/answer`)}
                fill
              />
            )}
          </ButtonRow>
        )
      }
    >
      <AnswerList
        ask={ask}
        answers={answers}
        places={places}
        saving={saving}
        emptyState={<NoAnswers ask={ask} isAsker={isAsker} onShare={linkSheet.open} />}
        onOpenMenu={setMenuAnswer}
      />
      <AnswerMenu answer={menuAnswer} isAsker={isAsker} onClose={() => setMenuAnswer(null)} />
      <AskLinkSheet ask={ask} visible={linkSheet.isVisible} onClose={linkSheet.close} />
    </Screen>
  );
}
