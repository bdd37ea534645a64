// Keeps a copy of fetched data on the device, to stand in for it when the app opens offline.
import { SECOND } from '@fleet/core/common';
import { useEffect, useRef, useState } from 'react';
import { readLongText, writeLongText } from './longText';
import { cacheKey, useSession } from './session';

/** Writing blocks a browser, so a copy is renewed less often the longer it is. */
const REST_MS_PER_CHARACTER = 0.02;

export function useStoredCopy<Data>(name: string, fresh: Data | undefined): Data | undefined {
  const [stored, setStored] = useState<Data>();
  const restUntil = useRef(0);
  const isMissing = fresh === undefined;

  useEffect(() => {
    if (!isMissing) return;
    // A copy that cannot be read or written only means that there is nothing to show offline.
    readLongText(cacheKey(name))
      .then((text) => text && setStored(JSON.parse(text) as Data))
      .catch(() => {});
  }, [name, isMissing]);

  useEffect(() => {
    if (fresh === undefined) return;
    const timer = setTimeout(
      () => {
        if (!useSession.getState().token) return;
        const text = JSON.stringify(fresh);
        restUntil.current = Date.now() + Math.max(SECOND, text.length * REST_MS_PER_CHARACTER);
        writeLongText(cacheKey(name), text).catch(() => {});
      },
      Math.max(0, restUntil.current - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [name, fresh]);

  return fresh ?? stored;
}
