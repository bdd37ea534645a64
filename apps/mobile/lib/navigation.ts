// Moves that must also work on a screen opened straight from a link.
import { router, type Href } from 'expo-router';

export function goBack(fallback: Href = '/map') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Opens a screen with nothing to go back to. */
export function restartAt(href: Href) {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
