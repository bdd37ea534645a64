// The worklist's search box and filters, and the export button that follows them.
import { CONSENT_KEY, CONSENT_TITLE, type CheckFilter } from '@fleet/core/compliance';
import { useState } from 'react';
import { Button, Chip, ChoiceSheet, Select } from '@/components/ui';
import { useRequirements } from '@/lib/hooks/compliance';
import { useUsers } from '@/lib/hooks/users';
import { useVehicleGroups } from '@/lib/hooks/vehicles';
import { kindOptions } from '../check/ItemFields';
import { useDownload } from '../useDownload';
import { optionsOf, subjectOptions } from '../wording';

export const useGroupOptions = () =>
  (useVehicleGroups().data?.items ?? []).map(({ name }) => ({ value: name, label: name }));

interface Props {
  filter: CheckFilter;
  onChange: (changes: Partial<CheckFilter>) => void;
}

export function FilterChips({ filter, onChange }: Props) {
  const rules = useRequirements().data?.items ?? [];
  const users = useUsers().items ?? [];
  const groups = useGroupOptions();
  const bind = <Name extends keyof CheckFilter>(name: Name) => ({
    chip: true,
    value: filter[name],
    onChange: (value: CheckFilter[Name] | null) => onChange({ [name]: value ?? undefined }),
  });
  const requirements = [
    ...rules.map(({ id, title }) => ({ value: id, label: title })),
    { value: CONSENT_KEY, label: CONSENT_TITLE },
  ];
  const owners = [
    { value: 'none', label: 'No owner' },
    ...users.filter((user) => !user.invited).map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <Select
        {...bind('key')}
        label="Requirement"
        noneLabel="Any requirement"
        options={requirements}
      />
      <Select
        {...bind('subject')}
        label="Subject"
        noneLabel="Vehicles and drivers"
        options={subjectOptions}
      />
      <Select {...bind('kind')} label="Kind" noneLabel="Any kind" options={kindOptions} />
      <Select {...bind('ownerId')} label="Owner" noneLabel="Anyone" options={owners} />
      {groups.length > 0 && (
        <Select {...bind('group')} label="Group" noneLabel="Any group" options={groups} />
      )}
      <Chip
        label="Unfit to drive"
        selected={filter.unfit}
        onPress={() => onChange({ unfit: filter.unfit ? undefined : true })}
      />
    </>
  );
}

const formats = optionsOf({ xlsx: 'Excel (XLSX)', csv: 'CSV' });

export function ExportButton({ save }: { save: (format: 'csv' | 'xlsx') => Promise<void> }) {
  const [isOpen, setOpen] = useState(false);
  const download = useDownload();
  return (
    <>
      <Button
        kind="plain"
        icon="download-outline"
        label="Export"
        busy={download.isPending}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          label="Export as"
          value={undefined}
          source={{ items: formats, error: null, refetch() {} }}
          onChange={(format) => format && download.start(() => save(format))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
