// Texts of any length in AsyncStorage. Android cannot read back a value of more than 2 MB.
import AsyncStorage from '@react-native-async-storage/async-storage';

/** A character takes up to three bytes. */
const PART_LENGTH = 500_000;

const partKey = (key: string, index: number) => (index === 0 ? key : `${key}.${index}`);

/** All parts are written at once. An empty one ends them, hiding those of a longer text before. */
export function writeLongText(key: string, text: string) {
  const parts: string[] = [];
  for (let from = 0; from < text.length;) {
    let to = from + PART_LENGTH;
    // An emoji is two units, and would not survive a cut between them.
    if ((text.codePointAt(to - 1) ?? 0) > 0xffff) to++;
    parts.push(text.slice(from, to));
    from = to;
  }
  return AsyncStorage.multiSet([...parts, ''].map((part, index) => [partKey(key, index), part]));
}

/** Empty if nothing was written. */
export async function readLongText(key: string) {
  let text = '';
  for (let index = 0; ; index++) {
    const part = await AsyncStorage.getItem(partKey(key, index));
    if (!part) return text;
    text += part;
  }
}
