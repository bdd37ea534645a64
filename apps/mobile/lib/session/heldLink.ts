// The link that brought a visitor, kept until they have signed in.
import { useSession } from './store';

let held: string | undefined;
let hasSignedOut = false;

useSession.subscribe((session, before) => {
  hasSignedOut ||= before.token !== null && session.token === null;
});

/** The screen that one user left is not held for whoever signs in next. */
export function holdLink(href: string) {
  if (!hasSignedOut) held ??= href;
}

export function takeHeldLink() {
  const link = held ?? '/map';
  held = undefined;
  return link;
}
