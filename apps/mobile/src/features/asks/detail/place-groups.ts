import type { Answer, AnswerTip } from '@wayword/contract/answer';
import { createNameKey } from '@wayword/contract/text-folding';

export interface Mention {
  answer: Answer;
  tip: AnswerTip;
}

export interface PlaceGroup {
  /** The `createNameKey` of the place's name. */
  id: string;
  /** Names the group, and is the one saved to a trip. */
  mainTip: AnswerTip;
  /** Newest first. */
  mentions: Mention[];
  responderCount: number;
}

/** Identifies a person across answers: by account, or else by the name typed on the answer page. */
function getResponderKey(answer: Answer): string {
  if (answer.authorId !== null) return answer.authorId;
  return answer.guestName === null ? answer.id : `guest:${createNameKey(answer.guestName)}`;
}

/** Returns the earliest tip with the most common spelling. `mentions` must be newest first. */
function selectMainTip(mentions: readonly Mention[]): AnswerTip {
  const tips = mentions.map(({ tip }) => tip);
  const countSpelling = ({ placeName }: AnswerTip): number =>
    tips.filter((tip) => tip.placeName === placeName).length;
  return tips.reduce((mainTip, tip) =>
    countSpelling(tip) >= countSpelling(mainTip) ? tip : mainTip,
  );
}

/**
 * Groups tips whose place names match without case, accents and punctuation. `answers` must be
 * newest first. Groups sort by `responderCount`, then by their newest mention.
 */
export function groupTipsByPlace(answers: readonly Answer[]): PlaceGroup[] {
  const mentionsByKey = new Map<string, Mention[]>();
  for (const answer of answers) {
    for (const tip of answer.tips) {
      const key = createNameKey(tip.placeName);
      const mentions = mentionsByKey.get(key) ?? [];
      mentions.push({ answer, tip });
      mentionsByKey.set(key, mentions);
    }
  }
  return [...mentionsByKey]
    .map(([id, mentions]) => ({
      id,
      mentions,
      mainTip: selectMainTip(mentions),
      responderCount: new Set(mentions.map(({ answer }) => getResponderKey(answer))).size,
    }))
    .sort((first, second) => second.responderCount - first.responderCount);
}
