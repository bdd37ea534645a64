// Background work on stored tracks, in short transactions that never overlap on any server.
import type { Platform } from '@fleet/server/platform';
import type { TrackId } from '../schema';

export const exclusively = <Result>({ database }: Platform, work: () => Promise<Result>) =>
  database.transaction(async () => {
    await database.lock('tracking');
    return work();
  });

/** A slice that fails is tried in halves, so that one bad track holds up no other. */
export async function inSlices<Track extends TrackId>(
  platform: Platform,
  tracks: readonly Track[],
  size: number,
  work: (slice: readonly Track[]) => Promise<unknown>,
): Promise<void> {
  const { database, lifecycle, log } = platform;
  for (let first = 0; first < tracks.length && !lifecycle.stopping.aborted; first += size) {
    const slice = tracks.slice(first, first + size);
    await exclusively(platform, () => work(slice)).catch(async (error: unknown) => {
      // With the database itself gone this throws, and the job is tried again later.
      await database.query('select');
      if (slice.length > 1) await inSlices(platform, slice, Math.ceil(slice.length / 2), work);
      else
        log.error(
          { err: error, track: slice[0]?.track },
          "Could not process a vehicle's positions",
        );
    });
  }
}
