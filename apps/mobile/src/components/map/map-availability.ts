import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google Maps crashes an Android build that was made without an API key. */
export function isMapAvailable(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsApiKey === true;
}
