// Moves that must also work on a screen opened straight from a link.
import { router, type Href } from 'expo-router';

export function goBack(fallback: Href = '/map') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

const TAB_ROOT = /^\/(map|cameras|alerts|compliance|more)(\?|$)/;

let areTabsInFront = false;

/** The tabs' focus effect. */
export function noteTabsInFront() {
  areTabsInFront = true;
  return () => void (areTabsInFront = false);
}

/** Opens a screen. A tab is returned to, where the router would stack a second set of tabs. */
export function openScreen(href: Href) {
  const isTab = TAB_ROOT.test(typeof href === 'string' ? href : href.pathname);
  if (isTab && !areTabsInFront) router.dismissTo(href);
  else router.navigate(href);
}

/** Opens a screen with nothing to go back to. */
export function restartAt(href: Href) {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
