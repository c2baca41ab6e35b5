/** React Native has no global touch listener, so a phone does not wait for a tap to end. */
export function createPressTracker(): () => Promise<void> {
  return () => Promise.resolve();
}
