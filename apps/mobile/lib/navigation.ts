// Leaving a screen that may have been opened straight from a link.
import { router, type Href } from 'expo-router';

export function goBack(fallback: Href = '/map') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
