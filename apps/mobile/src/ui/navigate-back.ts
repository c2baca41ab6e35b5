import { router, type Href } from 'expo-router';

/** Goes back, or to `fallbackHref` when a deep link left no history. */
export function navigateBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
