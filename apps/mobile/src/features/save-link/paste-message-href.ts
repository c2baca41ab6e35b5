export function buildPasteMessageHref(text: string, tripId: string | undefined): string {
  const href = `/paste-message?text=${encodeURIComponent(text)}`;
  return tripId === undefined ? href : `${href}&tripId=${encodeURIComponent(tripId)}`;
}
