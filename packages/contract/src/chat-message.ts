import { textLimits } from './limits';
import { parseMapLink } from './map-link';
import { extractLink } from './shared-text';
import { countCodePoints, normalizeText, removeUnprintableCharacters, sanitizeLine } from './text';

/** `title` is empty for a link without accompanying text. */
type ChatTip = { title: string; note: string; url: string | null };
type ChatMessage = { senderName: string | null; tips: ChatTip[] };

/** What messengers put before each copied message: "[03/05/2027, 14:02] Marta: ". */
const SENDER_PREFIX = /^\u200E?\[[^\]]{0,20}\d[:.]\d\d[^\]]{0,20}\] ([^:]{1,60}): /;
/** Bullets, checkboxes, keycap emoji and "1." or "2)", but not the start of "1.5 km" or "-5°". */
const LIST_MARKS =
  /^(?:(?:[•·◦▪●‣→➡👉📍☐☑✓✔✅]\uFE0F?|[-–—](?!\d)|[*+>](?=\s|$)|\[[ x]\]|\d\uFE0F?\u20E3|\(?\d{1,2}[.)](?!\d)|\d{1,2} ?[-–](?=\s)|[a-z]\))\s*)+/iu;
/** "*Casa Azul*" is bold in most messengers. */
const BOLD_TEXT = /\*{1,2}([^*\s][^*]*)\*{1,2}(?!\w)/g;
const TITLE_SEPARATOR = /\s[-–]\s|—|:\s|：/;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** A title too long for its field is shortened, and the note then holds the whole text. */
function splitTitleAndNote(text: string): Pick<ChatTip, 'title' | 'note'> {
  const separator = TITLE_SEPARATOR.exec(text);
  const title = text.slice(0, separator?.index).replace(/:$/, '');
  const note = separator ? text.slice(separator.index + separator[0].length).trim() : '';
  const isTitleTooLong = countCodePoints(title) > textLimits.title;
  return { title: sanitizeLine(title, textLimits.title), note: isTitleTooLong ? text : note };
}

function parseLine(line: string): ChatTip | null {
  const content = line.trim().replace(SENDER_PREFIX, '').replace(LIST_MARKS, '');
  const { url, remainder } = extractLink(content);
  if (!WORD_CHARACTER.test(remainder)) return url === null ? null : { title: '', note: '', url };
  return { ...splitTitleAndNote(remainder.replace(BOLD_TEXT, '$1')), url };
}

function fillTitleFromMapLink(tip: ChatTip): ChatTip {
  if (tip.title !== '' || tip.url === null) return tip;
  return { ...tip, title: parseMapLink(tip.url)?.name ?? '' };
}

/**
 * Makes a tip of each line of a pasted message, without its list mark. A link on a line of its own
 * belongs to the line directly above, unless that one has a link already.
 */
export function parseChatMessage(text: string): ChatMessage {
  const message = normalizeText(removeUnprintableCharacters(text));
  const tips: ChatTip[] = [];
  let previousTip: ChatTip | null = null;
  for (const line of message.split('\n')) {
    const tip = parseLine(line);
    const isLinkOnly = tip?.title === '' && tip.note === '';
    if (isLinkOnly && previousTip?.url === null) previousTip.url = tip.url;
    else if (tip !== null) tips.push(tip);
    previousTip = tip;
  }
  const senderName = SENDER_PREFIX.exec(message)?.[1] ?? null;
  return { senderName, tips: tips.map(fillTitleFromMapLink) };
}
