import type { Answer } from '@wayword/contract/answer';
import { formatDateRange, formatMonth } from '@wayword/contract/date-format';
import { budgetLabels } from '@wayword/contract/fields';
import type { Post } from '@wayword/contract/post';

import { formatRelativeTime } from '@/lib/relative-time';
import { joinFacts } from '@/lib/text-direction';

/** "Lisbon · 3–7 May · Moderate". Only the author receives the days; others read the month. */
export function formatAskSummary(ask: Post): string {
  const dateRange = formatDateRange(ask.travelFrom ?? null, ask.travelTo ?? null);
  const month = ask.travelMonth && formatMonth(ask.travelMonth);
  const budget = ask.budgetBand && budgetLabels[ask.budgetBand];
  return joinFacts([ask.city, dateRange ?? month, budget]);
}

/** The text that is sent before the answer link. */
export function formatAskMessage(ask: Pick<Post, 'city'>): string {
  return `I’m going to ${ask.city}. Any tips? Add them here, no account needed:`;
}

/** "by link · just now", or only the age for an answer written in the app. */
export function formatAnswerOrigin({ source, createdAt }: Answer): string {
  const age = formatRelativeTime(createdAt);
  return source === 'link' ? `by link · ${age}` : age;
}
