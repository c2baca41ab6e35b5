/** A browser has no pending share: it passes one in the share target's query instead. */
export function takeIncomingShare(): string {
  return '';
}
