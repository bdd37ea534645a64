// Picks from an alarm's files the ones to keep: a video for each clip, and a picture of the road.
import { MAX_STILL_BYTES } from '@fleet/core/streaming';
import { clipSpan, MAX_CLIP_BYTES } from '@fleet/core/video';
import {
  attachmentTypes,
  parseFileName,
  safetyChannels,
  type FileList,
} from '@fleet/protocols/attachments';
import type { KnownDevice } from '@fleet/server/fleet';
import { ApiError } from '@fleet/server/platform';
import type { ClipRow, PartialFile } from '@fleet/server/video';
import type { GatewayFeatures } from '../features';

export type WantedFile = PartialFile & { size: number };

const safetyCameras: Partial<Record<string, number>> = safetyChannels;

/** Refusals are the footage's fault, and sending it again would not help. */
const unlessRefused = (error: unknown) => {
  if (!(error instanceof ApiError && [403, 409, 422].includes(error.status))) throw error;
};

async function openVideo(
  { video: { intake } }: GatewayFeatures,
  device: KnownDevice,
  clip: ClipRow,
  size: number,
) {
  await intake.assertFetchable(clip);
  // Devices save equal lengths before and after an alarm, and name no start time.
  const file = await intake.resume(clip, { size }, { centered: true });
  const settle = () =>
    file.settle().catch(async (error: unknown) => {
      unlessRefused(error);
      await intake.askByPlayback(device, clip.id);
      return [];
    });
  return { ...file, settle, size };
}

/** A picture is a nicety, so one with a gap is dropped rather than asked for again. */
function openStill(
  { streaming }: GatewayFeatures,
  device: KnownDevice,
  ts: number,
  size: number,
): WantedFile {
  const jpeg = Buffer.alloc(size);
  let held = 0;
  return {
    size,
    async write(offset, data) {
      if (offset === held) held += data.copy(jpeg, offset);
    },
    async flush() {},
    async settle() {
      if (held === size) await streaming.cameras.saveStill(device, jpeg, ts).catch(unlessRefused);
      return [];
    },
  };
}

/** Undefined if nobody asked this device for the alarm. */
export async function openWantedFiles(
  features: GatewayFeatures,
  device: KnownDevice,
  list: FileList,
) {
  const { intake } = features.video;
  const clips = await intake.ofTicket(device, list.ticket);
  if (!clips[0]) return undefined;

  const files = list.files
    .map((file) => {
      const { type, channel = -1 } = parseFileName(file.name) ?? {};
      const camera = device.cameras.find((each) =>
        [safetyCameras[each], device.channels[each]].includes(channel),
      );
      return { ...file, type, camera };
    })
    .sort((a, b) => b.size - a.size);
  const largest = (type: number, camera: string, maxBytes: number) =>
    files.find(
      (file) =>
        file.type === type && file.camera === camera && file.size > 0 && file.size <= maxBytes,
    );

  const wanted = new Map<string, WantedFile>();
  for (const clip of clips.filter(({ receivedAt }) => !receivedAt)) {
    const listed = largest(attachmentTypes.video, clip.camera, MAX_CLIP_BYTES);
    const file =
      listed && (await openVideo(features, device, clip, listed.size).catch(unlessRefused));
    if (file) wanted.set(listed.name, file);
    else await intake.askByPlayback(device, clip.id);
  }
  const still = largest(attachmentTypes.image, 'road', MAX_STILL_BYTES);
  const { from, to } = clipSpan(clips[0]);
  if (still)
    wanted.set(still.name, openStill(features, device, Math.round((from + to) / 2), still.size));
  return wanted;
}
