import type { Coordinates } from '@wayword/contract/coordinates';
import { Linking, Platform } from 'react-native';

export type MapDestination = { name: string; coordinates: Coordinates | null };

function buildMapsUrl({ name, coordinates }: MapDestination): string {
  // Android reads the label from between brackets, so brackets in `name` must be encoded.
  const label = encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  const pair = coordinates && `${coordinates.lat},${coordinates.lng}`;
  switch (Platform.OS) {
    case 'ios':
      return `https://maps.apple.com/?q=${label}${pair ? `&ll=${pair}` : ''}`;
    case 'android':
      return pair ? `geo:${pair}?q=${pair}(${label})` : `geo:0,0?q=${label}`;
    default:
      return coordinates
        ? `https://www.openstreetmap.org/?mlat=${coordinates.lat}&mlon=${coordinates.lng}&zoom=17`
        : `https://www.openstreetmap.org/search?query=${label}`;
  }
}

/** Opens the device's maps app at the pin, or searches it for `name`. Rejects if there is none. */
export async function openInMaps(destination: MapDestination): Promise<void> {
  await Linking.openURL(buildMapsUrl(destination));
}
