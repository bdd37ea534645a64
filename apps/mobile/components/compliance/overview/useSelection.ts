// Which lines of the worklist are ticked. Lines that have left the list drop out.
import { MAX_BULK, type CheckLine } from '@fleet/core/compliance';
import { useCallback, useState } from 'react';
import { checkId } from './CheckRow';

export function useSelection(listed: readonly CheckLine[] = []) {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const checks = listed.filter((check) => ids.has(checkId(check)));
  const isAll = checks.length > 0 && checks.length >= Math.min(listed.length, MAX_BULK);
  const toggle = useCallback((check: CheckLine) => {
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(checkId(check))) after.add(checkId(check));
      return after;
    });
  }, []);
  return {
    checks,
    isAll,
    toggle,
    has: (check: CheckLine) => ids.has(checkId(check)),
    toggleAll: () => setIds(new Set(isAll ? [] : listed.slice(0, MAX_BULK).map(checkId))),
    clear: () => setIds(new Set()),
  };
}

export type Selection = ReturnType<typeof useSelection>;
