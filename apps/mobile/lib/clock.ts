// The server's time, so that a wrong clock on this device changes no state or countdown.
import { SECOND } from '@fleet/core/common';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

/** The Date header counts whole seconds and takes time to arrive. */
const TOLERANCE_MS = 2 * SECOND;

const useOffset = create(() => ({ ms: 0 }));

export const serverNow = () => Date.now() + useOffset.getState().ms;

export const toDeviceTime = (serverMs: number) => serverMs - useOffset.getState().ms;

export function noteServerTime(dateHeader: string) {
  const ms = Date.parse(dateHeader) + SECOND / 2 - Date.now();
  if (Math.abs(ms - useOffset.getState().ms) > TOLERANCE_MS) useOffset.setState({ ms });
}

/** The server's time in epoch milliseconds, renewed every `everyMs`. */
export function useNow(everyMs = 15 * SECOND): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = useOffset.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return now;
}
