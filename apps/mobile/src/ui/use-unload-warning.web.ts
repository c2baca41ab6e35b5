import { useEffect } from 'react';

/** While `hasChanges`, the browser asks before it reloads or closes the page. */
export function useUnloadWarning(hasChanges: boolean): void {
  useEffect(() => {
    if (!hasChanges) return;
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasChanges]);
}
