// An incident as one ZIP, streamed: summary, facts, track, clips, and the SHA-256 of each.
import type { Readable } from 'node:stream';
import { roundTo, toIso } from '@fleet/core/common';
import { clipFileName } from '@fleet/core/video';
import { toCsv, zipWithSums, type FileStore, type SummedEntry } from '@fleet/server/platform';
import type { Incident } from './gather';
import { summaryPdf } from './summary';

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

function clipEntries(files: FileStore, { clips, originals }: Incident): SummedEntry[] {
  return clips.flatMap((clip): SummedEntry[] => {
    const { playKey, storageKey } = clip;
    if (clip.blocked || !playKey || !storageKey) return [];
    const folder = clip.kind === 'extra' ? 'extra-clips' : 'clips';
    // The hash from its arrival, so that a file damaged or changed in storage fails the check.
    const entry = (key: string, isOriginal: boolean): SummedEntry => [
      `${folder}/${clipFileName(clip, isOriginal)}`,
      () => files.get(key),
      key === storageKey ? clip.file?.sha256 : undefined,
    ];
    return [entry(playKey, false), ...(originals ? [entry(storageKey, true)] : [])];
  });
}

export function packIncident(files: FileStore, incident: Incident): Readable {
  return zipWithSums([
    ['summary.pdf', () => summaryPdf(incident)],
    ['incident.json', () => [factsJson(incident)]],
    ['track.csv', () => [trackCsv(incident)]],
    ...clipEntries(files, incident),
  ]);
}
