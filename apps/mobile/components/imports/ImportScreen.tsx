// Import: choose what a file holds and pick it. The review takes over from there.
import { can } from '@fleet/core/common';
import { importAccess, importKinds, importRoutes, MAX_IMPORT_MB } from '@fleet/core/imports';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ListRow,
  RowGroup,
  Screen,
  Segmented,
} from '@/components/ui';
import { messageOf } from '@/lib/api';
import { pickFile, saveFile, type PickedFile } from '@/lib/files';
import { useFileLayout } from '@/lib/hooks/imports';
import { useMe } from '@/lib/session';
import { toastError } from '@/lib/toast';
import { ImportReview } from './ImportReview';
import { kindLooks } from './kinds';

const frame = { title: 'Import', width: 'form', backTo: '/more' } as const;

export function ImportScreen() {
  const { role } = useMe();
  const kinds = importKinds.filter((kind) => can(role, importAccess[kind]));
  const wanted = useLocalSearchParams().kind;
  const kind = kinds.find((each) => each === wanted) ?? kinds[0] ?? 'compliance';
  const [file, setFile] = useState<PickedFile>();
  const layout = useFileLayout(kind, file);
  const choose = () => void pickFile().then((picked) => picked && setFile(picked), toastError);

  if (file && layout.data) {
    return (
      <ImportReview
        key={file.uri}
        {...{ frame, kind, file }}
        layout={layout.data}
        onChooseFile={choose}
        onRestart={() => setFile(undefined)}
      />
    );
  }

  const { icon, label, needs } = kindLooks[kind];
  const saveTemplate = (format: 'csv' | 'xlsx') =>
    void saveFile(importRoutes.template, { query: { kind, format } }, `${kind}.${format}`).catch(
      toastError,
    );
  return (
    <Screen {...frame}>
      {kinds.length > 1 && (
        <Segmented
          label="What to import"
          options={kinds.map((value) => ({ value, label: kindLooks[value].label }))}
          value={kind}
          onChange={(next) => {
            setFile(undefined);
            router.setParams({ kind: next });
          }}
        />
      )}
      {layout.error && (
        <Banner tone="critical" text={`${file?.name}: ${messageOf(layout.error)}`} />
      )}
      <Card flush>
        <EmptyState
          icon={icon}
          title={`Import ${label.toLowerCase()}`}
          text={`${needs} You see a preview before anything is saved.`}
          action={
            <Button
              icon="document-attach-outline"
              label="Choose file"
              busy={layout.isFetching}
              onPress={choose}
            />
          }
        />
      </Card>
      <RowGroup
        title="Templates"
        footer={`Any CSV or XLSX file up to ${MAX_IMPORT_MB} MB works. Importing the same file again makes no duplicates.`}
      >
        <ListRow
          icon="download-outline"
          title="Excel template"
          onPress={() => saveTemplate('xlsx')}
        />
        <ListRow icon="download-outline" title="CSV template" onPress={() => saveTemplate('csv')} />
      </RowGroup>
    </Screen>
  );
}
