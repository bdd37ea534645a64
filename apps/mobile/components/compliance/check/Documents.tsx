// Attaching PDFs and photos to a form, and opening those already on file.
import {
  complianceRecordRoutes as routes,
  documentTypes,
  MAX_DOCUMENT_MB,
  MAX_DOCUMENTS,
  type ComplianceDocument,
} from '@fleet/core/compliance';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import {
  Banner,
  Button,
  Column,
  Field,
  Icon,
  IconButton,
  ProgressBar,
  Row,
  Text,
  type FieldProps,
} from '@/components/ui';
import { messageOf } from '@/lib/api';
import { pickFile, pickPhoto, saveFile, uploadFile, type PickedFile } from '@/lib/files';
import { formatBytes } from '@/lib/format';
import { toastError } from '@/lib/toast';

const iconOf = ({ mediaType }: ComplianceDocument) =>
  mediaType === 'application/pdf' ? 'document-attach-outline' : 'image-outline';

export function DocumentButtons({ documents }: { documents: readonly ComplianceDocument[] }) {
  const open = ({ id, name }: ComplianceDocument) =>
    void saveFile(routes.download, { params: { id } }, name).catch(toastError);
  return (
    <Row wrap>
      {documents.map((document) => (
        <Button
          key={document.id}
          kind="secondary"
          icon={iconOf(document)}
          label={document.name}
          onPress={() => open(document)}
        />
      ))}
    </Row>
  );
}

/** Files upload as soon as they are picked. `ids` waits for the one under way. */
export function useUploads() {
  const [documents, setDocuments] = useState<ComplianceDocument[]>([]);
  const [sending, setSending] = useState<{ name: string; done: Promise<ComplianceDocument> }>();
  const [progress, setProgress] = useState(0);
  async function add(file: PickedFile) {
    const { name } = file;
    setProgress(0);
    const done = uploadFile(routes.upload, { query: { name } }, file, setProgress);
    setSending({ name, done });
    try {
      const document = await done;
      setDocuments((others) => [...others, document]);
    } finally {
      setSending(undefined);
    }
  }
  return {
    documents,
    sending,
    progress,
    add,
    remove: (id: string) => setDocuments((all) => all.filter((each) => each.id !== id)),
    ids: async () => [...documents, ...(sending ? [await sending.done] : [])].map(({ id }) => id),
  };
}

type Props<Values extends FieldValues> = FieldProps<Values> & {
  uploads: ReturnType<typeof useUploads>;
};

export function DocumentsField<Values extends FieldValues>({ uploads, ...props }: Props<Values>) {
  const [problem, setProblem] = useState<string>();
  const { documents, sending } = uploads;
  const isBusy = Boolean(sending) || documents.length >= MAX_DOCUMENTS;
  return (
    <Field hint={`PDF or photo, up to ${MAX_DOCUMENT_MB} MB each`} {...props}>
      {({ onChange }) => {
        async function attach(picking: Promise<PickedFile | null>) {
          setProblem(undefined);
          try {
            const file = await picking;
            if (!file) return;
            // Marks the form as changed; the ids are filled in when it is sent.
            onChange([]);
            await uploads.add(file);
          } catch (error) {
            setProblem(messageOf(error));
          }
        }
        return (
          <Column gap="sm">
            {documents.map((document) => (
              <Row key={document.id}>
                <Icon name={iconOf(document)} color="good" />
                <Row grow>
                  <Text numberOfLines={1}>{document.name}</Text>
                </Row>
                <Text variant="caption" color="muted">
                  {formatBytes(document.bytes)}
                </Text>
                <IconButton
                  icon="close"
                  color="muted"
                  label={`Remove ${document.name}`}
                  onPress={() => uploads.remove(document.id)}
                />
              </Row>
            ))}
            {sending && (
              <ProgressBar fraction={uploads.progress} label={`Uploading ${sending.name}`} />
            )}
            {problem && <Banner tone="critical" text={problem} />}
            <Row wrap>
              <Button
                kind="secondary"
                icon="attach"
                label="Choose file"
                disabled={isBusy}
                onPress={() => void attach(pickFile(documentTypes))}
              />
              <Button
                kind="secondary"
                icon="camera-outline"
                label="Take photo"
                disabled={isBusy}
                onPress={() => void attach(pickPhoto('camera'))}
              />
              {Platform.OS !== 'web' && (
                <Button
                  kind="secondary"
                  icon="images-outline"
                  label="Photo library"
                  disabled={isBusy}
                  onPress={() => void attach(pickPhoto('library'))}
                />
              )}
            </Row>
          </Column>
        );
      }}
    </Field>
  );
}
