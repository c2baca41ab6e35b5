export function hasShareSheet(): boolean {
  return typeof navigator.share === 'function';
}

/**
 * Opens the browser's share sheet with `text`. Resolves to false if the browser lacks Web Share,
 * or refuses it because the user activation has expired.
 */
export async function openShareSheet(text: string): Promise<boolean> {
  if (!hasShareSheet()) return false;
  try {
    await navigator.share({ text });
    return true;
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    return wasDismissed;
  }
}
