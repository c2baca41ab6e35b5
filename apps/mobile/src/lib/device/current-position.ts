import type { Coordinates } from '@wayword/contract/coordinates';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** Resolves to "denied" without the permission, and rejects when the device has no fix. */
export async function readCurrentPosition(): Promise<Coordinates | 'denied'> {
  const permission = await requestForegroundPermissionsAsync();
  if (!permission.granted) return 'denied';
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
  return { lat: coords.latitude, lng: coords.longitude };
}
