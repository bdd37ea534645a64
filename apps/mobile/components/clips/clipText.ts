// The words that screens use for a clip.
import { eventTypeLabels } from '@fleet/core/safety';
import { clipKindLabels, type Clip } from '@fleet/core/video';

export const titleOf = (clip: Clip) =>
  clip.eventType ? eventTypeLabels[clip.eventType] : clipKindLabels[clip.kind];

/** Where a clip that has not arrived stands. */
export function progressOf(clip: Clip): string {
  if (clip.status === 'failed') return 'It did not arrive within 24 hours. You can ask again.';
  const percent = `${Math.floor(clip.progress * 100)}%`;
  if (clip.waitingForVehicle) {
    return clip.progress > 0
      ? `${percent} has arrived. Waiting for the vehicle to come online.`
      : 'Waiting for the vehicle to come online.';
  }
  if (clip.status === 'uploading') return `Uploading, ${percent}`;
  return clip.problem ? `${clip.problem}. Waiting for another try.` : 'The vehicle has been asked.';
}

/** What a ready clip lacks, if anything. */
export const shortfallOf = ({ problem, fetchingAgain }: Clip) =>
  fetchingAgain ? `${problem}. Waiting for the rest.` : problem;
