/** A phone has no page that could be reloaded or closed. */
export function useUnloadWarning(_hasChanges: boolean): void {}
