// A value that follows after a pause: by default that of typing, so that no search is sent per key.
import { useEffect, useState } from 'react';
import { motionMs } from '@/constants';

export function useDebounced<Value>(value: Value, pauseMs: number = motionMs.typing): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
