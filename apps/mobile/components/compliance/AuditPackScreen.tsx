// Exporting the file of one subject, a group or the whole fleet for an auditor.
import { complianceRecordRoutes, type AuditPackQuery } from '@fleet/core/compliance';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  Button,
  Card,
  Column,
  DateInput,
  FieldFrame,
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

const scopes = optionsOf({ subject: 'One file', group: 'A group', fleet: 'Whole fleet' });
const formats = optionsOf({ zip: 'Report and documents', pdf: 'Report only' });

const formatHints = {
  zip: 'A ZIP with the PDF report, every document, and their checksums',
  pdf: 'A PDF with the status and history of each vehicle and driver',
};

export function AuditPackScreen() {
  const params = useLocalSearchParams<{ subjectId?: string }>();
  const today = useFormat().today();
  const [scope, setScope] = useState<(typeof scopes)[number]['value']>(
    params.subjectId ? 'subject' : 'fleet',
  );
  const [subjectId, setSubjectId] = useState(params.subjectId ?? null);
  const [group, setGroup] = useState<string | null>(null);
  const [asOf, setAsOf] = useState<string | null>(today);
  const [format, setFormat] = useState<AuditPackQuery['format']>('zip');
  const groups = useGroupOptions();
  const download = useDownload();
  const name = { subject: useSubjectFile(subjectId).data?.label, group, fleet: 'fleet' }[scope];
  const isAhead = asOf !== null && asOf > today;

  function save() {
    const query = {
      subjectId: (scope === 'subject' && subjectId) || undefined,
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
            <Segmented label="Covers" options={scopes} value={scope} onChange={setScope} />
          </FieldFrame>
          {scope === 'subject' && (
            <FieldFrame label="Vehicle or driver">
              <SubjectPicker
                withFormer
                label="Vehicle or driver"
                value={subjectId}
                onChange={setSubjectId}
              />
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
