// Cuts the icon font of an exported web build down to the glyphs that the app's sources name.
import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { appFolder } from './expo.mjs';

const glyphs: Record<string, number> = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
);

async function filesIn(folder: string, pattern: RegExp) {
  const names = await readdir(folder, { recursive: true });
  return names.filter((name) => pattern.test(name)).map((name) => join(folder, name));
}

async function namedGlyphs() {
  const folders = ['app', 'components', 'constants', 'lib'].map((name) => join(appFolder, name));
  const files = (await Promise.all(folders.map((folder) => filesIn(folder, /\.tsx?$/)))).flat();
  const source = (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join();
  const quoted = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  return Object.entries(glyphs)
    .flatMap(([name, code]) => (quoted.has(name) ? String.fromCodePoint(code) : []))
    .join('');
}

export async function trimIconFont(exported: string) {
  const [whole = ''] = await filesIn(exported, /Ionicons\.\w+\.ttf$/);
  const trimmed = await subsetFont(await readFile(whole), await namedGlyphs(), {
    targetFormat: 'woff2',
  });
  // Browsers cache it for good, so its name has to follow its content.
  const path = `/fonts/icons.${createHash('md5').update(trimmed).digest('hex')}.woff2`;
  await writeFile(join(exported, path), trimmed);
  await rm(whole);
  for (const script of await filesIn(exported, /\.js$/)) {
    const code = await readFile(script, 'utf8');
    await writeFile(script, code.replace(/\/assets\/[^"]*Ionicons\.\w+\.ttf/, path));
  }
}
