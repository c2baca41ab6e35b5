import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 180;

/** Returns `text`, trimmed, once typing has paused. Cleared text takes effect at once. */
export function useSearchText(text: string): string {
  const trimmedText = text.trim();
  const [debouncedText, setDebouncedText] = useState(trimmedText);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(trimmedText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [trimmedText]);

  return trimmedText === '' ? '' : debouncedText;
}
