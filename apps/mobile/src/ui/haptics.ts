import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Confirms a save, a tick or a drop. A device without a haptic engine rejects, which is ignored. */
export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
