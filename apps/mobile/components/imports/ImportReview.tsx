// A chosen file from preview to result.
import type { DateOrder, FileLayout, ImportKind } from '@fleet/core/imports';
import { useState } from 'react';
import {
  Banner,
  Button,
  Card,
  ListRow,
  ProgressBar,
  Screen,
  Skeleton,
  Text,
  type ScreenProps,
} from '@/components/ui';
import { size } from '@/constants';
import { messageOf } from '@/lib/api';
import type { PickedFile } from '@/lib/files';
import { countOf, formatNumber } from '@/lib/format';
import { useImport } from '@/lib/hooks/imports';
import { ColumnChoices, DateQuestion } from './ColumnChoices';
import { kindLooks } from './kinds';
import { Counts, SkippedRows } from './Outcome';

interface Props {
  frame: ScreenProps;
  kind: ImportKind;
  file: PickedFile;
  layout: FileLayout;
  onChooseFile: () => void;
  onRestart: () => void;
}

export function ImportReview({ frame, kind, file, layout, onChooseFile, onRestart }: Props) {
  const [columns, setColumns] = useState(layout.columns);
  const [answer, setAnswer] = useState<{ example: string; order: DateOrder }>();
  const { preview, run, progress } = useImport({ kind, file, columns, dateOrder: answer?.order });
  const { label, href } = kindLooks[kind];

  if (run.data) {
    const footer = (
      <>
        <Button label={`View ${label.toLowerCase()}`} href={href} />
        <Button kind="plain" label="Import another file" onPress={onRestart} />
      </>
    );
    return (
      <Screen {...frame} footer={footer}>
        <Banner tone="good" text={`Imported ${file.name}.`} />
        <Counts done result={run.data} />
        <SkippedRows errors={run.data.errors} />
      </Screen>
    );
  }

  if (run.isPending) {
    return (
      <Screen {...frame}>
        <Card title={`Importing ${file.name}`} icon="cloud-upload-outline">
          <ProgressBar
            label="Import"
            fraction={progress?.total ? progress.done / progress.total : 0}
          />
          <Text color="muted">
            {progress?.total
              ? `${formatNumber(progress.done)} of ${countOf(progress.total, 'row')}`
              : 'Reading the file'}
          </Text>
        </Card>
      </Screen>
    );
  }

  const result = preview.data;
  const isAsking = Boolean(result?.ambiguousDate);
  const example = result?.ambiguousDate ?? answer?.example;
  const changes = result && !isAsking ? result.created + result.updated : undefined;
  const failure = run.error ?? preview.error;
  const action = changes ? `Import ${countOf(changes, 'row')}` : 'Import';
  return (
    <Screen
      {...frame}
      subtitle="Nothing is saved yet"
      footer={
        <Button
          label={changes === 0 ? 'Nothing to import' : action}
          disabled={!changes}
          onPress={() => run.mutate()}
        />
      }
    >
      <Card flush>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          subtitle={`${label} · ${countOf(layout.rows, 'row')}`}
          action={<Button kind="plain" label="Change" onPress={onChooseFile} />}
        />
      </Card>
      {failure && <Banner tone="critical" text={messageOf(failure)} />}
      {example && (
        <DateQuestion
          example={example}
          value={answer?.order}
          onChange={(order) => setAnswer({ example, order })}
        />
      )}
      {preview.isPending && <Skeleton height={size.header} />}
      {result && !isAsking && (
        <>
          <Counts result={result} />
          <SkippedRows errors={result.errors} />
        </>
      )}
      <ColumnChoices kind={kind} headers={layout.headers} columns={columns} onChange={setColumns} />
    </Screen>
  );
}
