// A video's first frame as an image: a phone has too few decoders to give each row a player.
import { SECOND } from '@fleet/core/common';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createVideoPlayer } from 'expo-video';
import { StyleSheet } from 'react-native';

const PATIENCE_MS = 15 * SECOND;
const MAX_WIDTH = 640;

async function readFrame(url: string) {
  const player = createVideoPlayer(url);
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    // Until the video has loaded, iOS answers with no pictures.
    await new Promise((resolve, reject) => {
      timer = setTimeout(() => reject(new Error('The video did not load')), PATIENCE_MS);
      player.addListener('sourceLoad', resolve);
      player.addListener('statusChange', ({ error }) => error && reject(error));
    });
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth: MAX_WIDTH });
    return frame ?? null;
  } finally {
    clearTimeout(timer);
    player.release();
  }
}

let queue: Promise<unknown> = Promise.resolve();

/** One at a time, passing over those that have scrolled away. */
function readInTurn(url: string, signal: AbortSignal) {
  const frame = queue.then(() => (signal.aborted ? null : readFrame(url)));
  queue = frame.catch(() => {});
  return frame;
}

export function StillFrame({ url }: { url: string }) {
  const { data } = useQuery({
    queryKey: ['still-frame', url],
    queryFn: ({ signal }) => readInTurn(url, signal),
    staleTime: 'static',
    // A decoded picture is large, so it does not outstay its row.
    gcTime: 0,
  });
  return data ? <Image source={data} style={StyleSheet.absoluteFill} /> : null;
}
