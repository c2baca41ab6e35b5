import { getResponderName, type Answer } from '@wayword/contract/answer';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';

import { ReportSheet, type ReportSubject } from '@/components/report-sheet';
import { useRunAction } from '@/components/use-run-action';
import { useMe } from '@/lib/session/session-hooks';
import { ActionMenu, type MenuAction } from '@/ui/action-menu';
import { useConfirm } from '@/ui/confirm';
import { useToast } from '@/ui/toast';

type AnswerMenuProps = {
  /** The menu is visible while this is not null. */
  answer: Answer | null;
  isAsker: boolean;
  onClose: () => void;
};

export function AnswerMenu({ answer, isAsker, onClose }: AnswerMenuProps): ReactNode {
  const runAction = useRunAction();
  const me = useMe();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const [reportSubject, setReportSubject] = useState<ReportSubject | null>(null);

  async function removeAnswer(target: Answer, isOwnAnswer: boolean): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: isOwnAnswer
        ? 'Remove your answer?'
        : `Remove the answer from ${getResponderName(target)}?`,
      message: 'Its tips go with it. This can’t be undone.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async (actions) => {
      await actions.removeAnswer(target.askId, target.id);
      showToast('Answer removed');
    });
  }

  function listActions(target: Answer): (MenuAction | false)[] {
    const isOwnAnswer = target.authorId === me.id;
    return [
      !isOwnAnswer &&
        target.author !== null && {
          label: 'View profile',
          icon: User,
          onPress: () => router.navigate(`/users/${target.authorId}`),
        },
      !isOwnAnswer && {
        label: 'Report answer',
        icon: Flag,
        onPress: () => setReportSubject({ type: 'answer', id: target.id }),
      },
      (isAsker || isOwnAnswer) && {
        label: 'Remove answer',
        icon: Trash,
        destructive: true,
        onPress: () => removeAnswer(target, isOwnAnswer),
      },
    ];
  }

  return (
    <>
      <ActionMenu
        visible={answer !== null}
        onClose={onClose}
        title="Answer options"
        actions={answer ? listActions(answer) : []}
      />
      <ReportSheet subject={reportSubject} onClose={() => setReportSubject(null)} />
    </>
  );
}
