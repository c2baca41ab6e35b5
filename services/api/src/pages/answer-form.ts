import { guestAnswerSchema, type GuestAnswer } from '@wayword/contract/answer';
import { countLimits } from '@wayword/contract/limits';
import * as z from 'zod';

interface TipRow {
  placeName: string;
  note: string;
  url: string;
}

/** The answer form's values exactly as they were typed. */
export interface AnswerForm {
  name: string;
  tips: TipRow[];
  /** The ask's visibility when the form was shown, which decided what it said about readers. */
  shownVisibility?: string;
}

export const emptyTipRow: TipRow = { placeName: '', note: '', url: '' };
export const emptyAnswerForm: AnswerForm = { name: '', tips: [emptyTipRow] };

/** A field that the form repeats arrives as an array, and one that it has once as a string. */
const repeatedFieldSchema = z
  .union([z.string().transform((value) => [value]), z.array(z.string())])
  .default([]);

const formBodySchema = z.object({
  name: z.string().default(''),
  place: repeatedFieldSchema,
  note: repeatedFieldSchema,
  link: repeatedFieldSchema,
  visibility: z.string().optional(),
});

/** Drops the tips that were left blank, but always keeps one row. */
export function readAnswerForm(body: unknown): AnswerForm {
  const { name, place, note, link, visibility } = formBodySchema.parse(body ?? {});
  const rowCount = Math.max(place.length, note.length, link.length);
  const tips = Array.from({ length: rowCount }, (_, index) => ({
    placeName: place[index] ?? '',
    note: note[index] ?? '',
    url: link[index] ?? '',
  })).filter((tip) => Object.values(tip).some((value) => value.trim() !== ''));
  return { name, tips: tips.length > 0 ? tips : [emptyTipRow], shownVisibility: visibility };
}

/** One tip past the limit is enough to refuse the form, so further ones are not validated. */
export function validateAnswerForm({ name, tips }: AnswerForm): GuestAnswer {
  return guestAnswerSchema.parse({ name, tips: tips.slice(0, countLimits.answerTips + 1) });
}

/** The tips as plain text, for a responder to copy when they cannot be sent. */
export function formatTipRows(tips: TipRow[]): string {
  return tips.map((tip) => Object.values(tip).filter(Boolean).join('\n')).join('\n\n');
}
