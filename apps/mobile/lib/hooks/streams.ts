// A live stream that runs for as long as a screen wants it.
import type { Camera } from '@fleet/core/devices';
import { streamRoutes, type Stream } from '@fleet/core/streaming';
import { useEffect, useState } from 'react';
import { callApi, useApiQuery } from '../api';

export interface Watch {
  camera: Camera;
  /** Undefined while it starts, and if it could not. */
  stream?: Stream;
  error?: unknown;
}

/** Starts a stream for `deviceId`, and stops it when that becomes null. A new `attempt` starts another. */
export function useWatch(deviceId: string | null, camera: Camera, attempt: number): Watch {
  const [started, setStarted] = useState<Partial<Watch>>({});

  useEffect(() => {
    if (!deviceId) return;
    let isWanted = true;
    const starting = callApi(streamRoutes.start, { params: { id: deviceId }, body: { camera } });
    starting.then(
      (stream) => isWanted && setStarted({ stream }),
      (error: unknown) => isWanted && setStarted({ error }),
    );
    return () => {
      isWanted = false;
      setStarted({});
      // If this is lost, the server notices that nobody is watching.
      starting.then(({ id }) => callApi(streamRoutes.stop, { params: { id } })).catch(() => {});
    };
  }, [deviceId, camera, attempt]);

  const { data } = useApiQuery(
    streamRoutes.read,
    { params: { id: started.stream?.id ?? '' } },
    { enabled: Boolean(started.stream), poll: 'waiting' },
  );
  return { camera, stream: data ?? started.stream, error: started.error };
}

export const isOver = ({ stream, error }: Watch) => Boolean(error) || stream?.state === 'ended';
