import { getCustomTabsSupportingBrowsersAsync, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

/** Shows `url` as a web page, even if it is a link that the system opens with this app. */
export async function openInAppBrowser(url: string): Promise<void> {
  // Unless a browser is named, Android hands the link straight back to the app.
  const browsers = Platform.OS === 'android' ? await getCustomTabsSupportingBrowsersAsync() : null;
  const browserPackage = browsers?.preferredBrowserPackage ?? browsers?.browserPackages[0];
  await openBrowserAsync(url, { browserPackage });
}
