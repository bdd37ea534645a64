// Counted chips that narrow the map by state, type and group.
import { vehicleStates } from '@fleet/core/tracking';
import { Chip, Select } from '@/components/ui';
import { vehicleStateLooks, vehicleTypeLooks } from '@/constants';
import { countOf } from '@/lib/format';
import type { FleetCounts, FleetFilter } from './filters';

interface Props {
  filter: FleetFilter;
  counts: FleetCounts;
  onChange: (filter: FleetFilter) => void;
}

export function StateChips({ filter, counts, onChange }: Props) {
  return vehicleStates
    .filter((state) => state !== 'none' || counts.state.has(state) || filter.state === state)
    .map((state) => (
      <Chip
        key={state}
        {...vehicleStateLooks[state]}
        {...(state === 'none' && { label: 'No position' })}
        count={counts.state.get(state) ?? 0}
        selected={filter.state === state}
        onPress={() => onChange({ ...filter, state: filter.state === state ? null : state })}
      />
    ));
}

export function KindChips({ filter, counts, onChange }: Props) {
  const counted = <Value extends string>(tallies: Map<Value, number>) =>
    [...tallies]
      .sort(([a], [b]) => a.localeCompare(b))
      .map(([value, count]) => ({ value, label: value, detail: countOf(count, 'vehicle') }));
  return (
    <>
      <Select
        chip
        label="Type"
        noneLabel="All types"
        options={counted(counts.type).map((option) => ({
          ...option,
          ...vehicleTypeLooks[option.value],
        }))}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      {(counts.group.size > 0 || filter.group) && (
        <Select
          chip
          label="Group"
          noneLabel="All groups"
          options={counted(counts.group)}
          value={filter.group}
          onChange={(group) => onChange({ ...filter, group })}
        />
      )}
    </>
  );
}
