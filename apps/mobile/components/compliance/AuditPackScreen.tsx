// Exporting the files of chosen subjects, a group or the whole fleet for an auditor.
import {
  complianceRecordRoutes,
  MAX_CHOSEN_FILES,
  type AuditPackQuery,
} from '@fleet/core/compliance';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  Button,
  Card,
  Chip,
  Column,
  DateInput,
  FieldFrame,
  Row,
  Screen,
  Segmented,
  Select,
} from '@/components/ui';
import { saveFile } from '@/lib/files';
import { useFormat } from '@/lib/format';
import { useSubjectFile } from '@/lib/hooks/compliance';
import { useGroupOptions } from './overview/Filters';
import { SubjectPicker } from './SubjectPicker';
import { useDownload } from './useDownload';
import { optionsOf } from './wording';

const scopes = optionsOf({ subject: 'Chosen files', group: 'A group', fleet: 'Whole fleet' });
const formats = optionsOf({ zip: 'Report and documents', pdf: 'Report only' });

const formatHints = {
  zip: 'A ZIP with the PDF report, every document, and their checksums',
  pdf: 'A PDF with the status and history of each vehicle and driver',
};

function ChosenChip({ id, onRemove }: { id: string; onRemove: () => void }) {
  const label = useSubjectFile(id).data?.label ?? 'Loading';
  return <Chip selected icon="close" label={label} onPress={onRemove} />;
}

export function AuditPackScreen() {
  const params = useLocalSearchParams<{ subjectId?: string }>();
  const today = useFormat().today();
  const [scope, setScope] = useState<(typeof scopes)[number]['value']>(
    params.subjectId ? 'subject' : 'fleet',
  );
  const [ids, setIds] = useState(params.subjectId ? [params.subjectId] : []);
  const without = (id: string) => ids.filter((other) => other !== id);
  const first = useSubjectFile(ids[0]).data?.label;
  const [group, setGroup] = useState<string | null>(null);
  const [asOf, setAsOf] = useState<string | null>(today);
  const [format, setFormat] = useState<AuditPackQuery['format']>('zip');
  const groups = useGroupOptions();
  const download = useDownload();
  const name = { subject: ids.length > 1 ? `${ids.length} files` : first, group, fleet: 'fleet' }[
    scope
  ];
  const isAhead = asOf !== null && asOf > today;

  function save() {
    const query = {
      subjectId: (scope === 'subject' && ids.join()) || undefined,
      group: (scope === 'group' && group) || undefined,
      asOf: asOf ?? today,
      format,
    };
    const fileName = `audit-${name}-${query.asOf}`.replace(/[^\p{L}\p{N}]+/gu, '-');
    return saveFile(complianceRecordRoutes.auditPack, { query }, `${fileName}.${format}`);
  }

  return (
    <Screen
      title="Audit pack"
      width="form"
      backTo="/compliance"
      footer={
        <Button
          icon="download-outline"
          label={`Download ${format.toUpperCase()}`}
          disabled={!name || !asOf || isAhead}
          busy={download.isPending}
          onPress={() => download.start(save)}
        />
      }
    >
      <Card>
        <Column gap="lg">
          <FieldFrame label="Covers" hint="Archived vehicles and drivers are included">
            <Segmented
              label="Covers"
              options={scopes.filter(({ value }) => value !== 'group' || groups.length > 0)}
              value={scope}
              onChange={setScope}
            />
          </FieldFrame>
          {scope === 'subject' && (
            <FieldFrame label="Vehicle or driver">
              {ids.length < MAX_CHOSEN_FILES && (
                <SubjectPicker
                  withFormer
                  label="Vehicle or driver"
                  value={null}
                  onChange={(id) => id && setIds([...without(id), id])}
                />
              )}
              <Row wrap>
                {ids.map((id) => (
                  <ChosenChip key={id} id={id} onRemove={() => setIds(without(id))} />
                ))}
              </Row>
            </FieldFrame>
          )}
          {scope === 'group' && (
            <FieldFrame
              label="Group"
              hint="Its vehicles, and everyone who has been assigned to them"
            >
              <Select label="Group" options={groups} value={group} onChange={setGroup} />
            </FieldFrame>
          )}
          <FieldFrame
            label="As of"
            hint="Shows how things stood at the end of that day"
            error={isAhead ? 'Use today or an earlier day' : undefined}
          >
            <DateInput label="As of" value={asOf} onChange={setAsOf} invalid={isAhead} />
          </FieldFrame>
          <FieldFrame label="Contents" hint={formatHints[format]}>
            <Segmented label="Contents" options={formats} value={format} onChange={setFormat} />
          </FieldFrame>
        </Column>
      </Card>
    </Screen>
  );
}
