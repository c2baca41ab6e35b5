import type { Answer, AnswerTip } from '@wayword/contract/answer';
import { createNameKey } from '@wayword/contract/text-folding';

export interface Mention {
  answer: Answer;
  tip: AnswerTip;
}

export interface PlaceGroup {
  /** The `createNameKey` of the place's name. */
  id: string;
  /** The earliest tip on the place. It names the group, and is the one saved to a trip. */
  firstTip: AnswerTip;
  /** Newest first. */
  mentions: Mention[];
  responderCount: number;
}

/** Identifies a person across answers: by account, or else by the name typed on the answer page. */
function getResponderKey(answer: Answer): string {
  if (answer.authorId !== null) return answer.authorId;
  return answer.guestName === null ? answer.id : `guest:${createNameKey(answer.guestName)}`;
}

/**
 * Groups tips whose place names match without case, accents and punctuation. `answers` must be
 * newest first. Groups sort by `responderCount`, then by their newest mention.
 */
export function groupTipsByPlace(answers: readonly Answer[]): PlaceGroup[] {
  const groupsByKey = new Map<string, Omit<PlaceGroup, 'responderCount'>>();
  for (const answer of answers) {
    for (const tip of answer.tips) {
      const key = createNameKey(tip.placeName);
      const mentions = groupsByKey.get(key)?.mentions ?? [];
      mentions.push({ answer, tip });
      groupsByKey.set(key, { id: key, firstTip: tip, mentions });
    }
  }
  return [...groupsByKey.values()]
    .map((group) => ({
      ...group,
      responderCount: new Set(group.mentions.map(({ answer }) => getResponderKey(answer))).size,
    }))
    .sort((first, second) => second.responderCount - first.responderCount);
}
