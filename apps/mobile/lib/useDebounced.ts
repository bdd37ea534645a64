// A value that follows typing after a pause, so that a search is not sent for each key.
import { useEffect, useState } from 'react';
import { motionMs } from '@/constants';

export function useDebounced<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), motionMs.typing);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
