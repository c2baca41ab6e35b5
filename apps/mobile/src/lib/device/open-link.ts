import { Linking } from 'react-native';

/** Opens `url` in the app that handles it, or on the web in a new tab. */
export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url);
}
