import { removeUnprintableCharacters } from '@wayword/contract/text';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

/** Returns the text and links that another app shared, and clears them so they are read once. */
export function takeIncomingShare(): string {
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  const texts = payloads.filter(({ shareType }) => shareType === 'text').map(({ value }) => value);
  // On iOS a link can arrive both inside the text and as a payload of its own.
  const links = payloads
    .filter(
      ({ shareType, value }) => shareType === 'url' && !texts.some((text) => text.includes(value)),
    )
    .map(({ value }) => value);
  return removeUnprintableCharacters([...texts, ...links].join('\n')).trim();
}
