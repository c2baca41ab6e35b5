import type { Coordinates } from '@wayword/contract/coordinates';

const POSITION_TIMEOUT_MS = 15_000;

/** Calls the browser directly, because expo-location accepts a cached position of any age here. */
export function readCurrentPosition(): Promise<Coordinates | 'denied'> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => (error.code === error.PERMISSION_DENIED ? resolve('denied') : reject(error)),
      { enableHighAccuracy: true, timeout: POSITION_TIMEOUT_MS },
    );
  });
}
