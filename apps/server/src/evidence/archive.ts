// An incident as one ZIP, streamed: summary, facts, track, clips, and the SHA-256 of each.
import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { roundTo, toIso } from '@fleet/core/common';
import { clipFileName } from '@fleet/core/video';
import { toCsv, zipStream, type FileStore } from '@fleet/server/platform';
import type { Incident } from './gather';
import { summaryPdf } from './summary';

type Content = AsyncIterable<Buffer | string> | Iterable<string>;
type Entry = [name: string, open: () => Content | Promise<Content>];

const trackCsv = ({ track }: Incident) =>
  toCsv([
    ['ts', 'lat', 'lon', 'speedKmh'],
    ...track.map(({ ts, lat, lon, speedKmh }) => [toIso(ts), lat, lon, roundTo(speedKmh, 1)]),
  ]);

/** Every text exactly as stored, including scripts that the PDF's font lacks. */
const factsJson = ({ event, plate, history, clips, exportedBy, exportedAt }: Incident) =>
  JSON.stringify(
    {
      ...{ event, plate, history, exportedBy, exportedAt },
      clips: clips.map(
        ({ id, kind, camera, startTs, durationS, status, blocked, receivedAt, file }) => ({
          ...{ id, kind, camera, startTs, durationS, status, blocked, receivedAt, file },
        }),
      ),
    },
    null,
    2,
  );

function clipEntries(files: FileStore, { clips, originals }: Incident): Entry[] {
  return clips.flatMap((clip): Entry[] => {
    const { playKey, storageKey } = clip;
    if (clip.blocked || !playKey || !storageKey) return [];
    const folder = clip.kind === 'extra' ? 'extra-clips' : 'clips';
    const silent: Entry = [`${folder}/${clipFileName(clip, false)}`, () => files.get(playKey)];
    const original: Entry = [`${folder}/${clipFileName(clip, true)}`, () => files.get(storageKey)];
    return originals ? [silent, original] : [silent];
  });
}

export function packIncident(files: FileStore, incident: Incident): Readable {
  const sums: string[] = [];
  async function* hashed([name, open]: Entry) {
    const hash = createHash('sha256');
    for await (const chunk of await open()) {
      hash.update(chunk);
      yield chunk;
    }
    sums.push(`${hash.digest('hex')}  ${name}\n`);
  }

  const entries: Entry[] = [
    ['summary.pdf', () => summaryPdf(incident)],
    ['incident.json', () => [factsJson(incident)]],
    ['track.csv', () => [trackCsv(incident)]],
    ...clipEntries(files, incident),
    // Entries are opened in turn, so by now every other one has been hashed.
    ['SHA256SUMS', () => [sums.join('')]],
  ];
  return zipStream(
    entries.map((entry) => ({
      path: entry[0],
      content: async () => Readable.from(hashed(entry), { objectMode: false }),
    })),
  );
}
