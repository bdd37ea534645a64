// Where a visitor was going when they were asked to sign in.
let held: string | undefined;

/** The first link counts. */
export function holdLink(href: string) {
  held ??= href;
}

export function takeHeldLink() {
  const link = held ?? '/map';
  held = undefined;
  return link;
}
