import type { MailMessage } from './mailer';

const MAX_LISTED_ANSWERS = 20;

export interface MissedAnswer {
  id: string;
  askId: string;
  destination: string;
  responderName: string;
  placeNames: string[];
}

function buildSubject(answers: MissedAnswer[]): string {
  const [firstAnswer] = answers;
  if (firstAnswer && answers.length === 1) {
    return `${firstAnswer.responderName} answered your ask about ${firstAnswer.destination}`;
  }
  const isOneAsk = firstAnswer && answers.every((answer) => answer.askId === firstAnswer.askId);
  return isOneAsk
    ? `${answers.length} new answers about ${firstAnswer.destination}`
    : `${answers.length} new answers to your asks`;
}

function formatAnswerLines(answers: MissedAnswer[]): string[] {
  const lines = answers
    .slice(0, MAX_LISTED_ANSWERS)
    .map(({ responderName, placeNames }) =>
      placeNames.length > 0
        ? `- ${responderName} recommends ${placeNames.join(', ')}`
        : `- ${responderName} sent a reply`,
    );
  const unlistedCount = answers.length - lines.length;
  return unlistedCount > 0 ? [...lines, `- and ${unlistedCount} more`] : lines;
}

/** The `List-Unsubscribe` headers give mail apps a one-click button (RFC 8058). */
export function buildMissedAnswersMail(
  publicUrl: string,
  recipient: { email: string; unsubscribeToken: string },
  answers: MissedAnswer[],
): MailMessage {
  const unsubscribeUrl = `${publicUrl}/unsubscribe/${recipient.unsubscribeToken}`;
  const destinationsByAsk = new Map(answers.map((answer) => [answer.askId, answer.destination]));
  const askParagraphs = [...destinationsByAsk].map(([askId, destination]) =>
    [
      `Your ask about ${destination}`,
      ...formatAnswerLines(answers.filter((answer) => answer.askId === askId)),
      `Read and save the tips: ${publicUrl}/app/posts/${askId}`,
    ].join('\n'),
  );
  return {
    to: recipient.email,
    subject: buildSubject(answers),
    text: [
      'There’s news for you on Wayword.',
      ...askParagraphs,
      `We only write about answers you haven’t seen. To stop these e-mails: ${unsubscribeUrl}`,
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
