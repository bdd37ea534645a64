// Keeps an English line in order when a name in it is written right to left.
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/g;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Text that is mostly right to left, such as a note, keeps its own direction. */
export function inReadingOrder(text: string) {
  const letters = text.match(RIGHT_TO_LEFT)?.length;
  if (!letters) return text;
  const parts = text.split(' · ');
  if (parts.length === 1 && letters > (text.match(/[a-z]/gi)?.length ?? 0)) return text;
  return LEFT_TO_RIGHT_MARK + parts.join(`${LEFT_TO_RIGHT_MARK} · `);
}
