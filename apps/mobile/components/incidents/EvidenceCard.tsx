// An incident's clips, with the extra request, the hold and the export.
import { evidenceFileName, evidenceRoutes, type Evidence } from '@fleet/core/evidence';
import type { SafetyEvent } from '@fleet/core/safety';
import { StyleSheet } from 'react-native';
import { ClipFileRow } from '@/components/clips/ClipFileRow';
import { DownloadButton } from '@/components/clips/DownloadButton';
import { HoldRow } from '@/components/clips/HoldRow';
import { Button, Card, Row, Rows } from '@/components/ui';
import { space } from '@/constants';
import { useApiMutation } from '@/lib/api';
import { saveFile } from '@/lib/files';
import { toast } from '@/lib/toast';

export function EvidenceCard({ event, evidence }: { event: SafetyEvent; evidence: Evidence }) {
  const requestExtra = useApiMutation(evidenceRoutes.requestExtra);
  const hold = useApiMutation(evidenceRoutes.hold);
  const release = useApiMutation(evidenceRoutes.release);
  const params = { id: event.id };
  const mayRequest =
    evidence.cameras.length > 0 && evidence.clips.every((clip) => clip.kind !== 'extra');
  const save = (originals: boolean) =>
    saveFile(evidenceRoutes.export, { params, query: { originals } }, evidenceFileName(event));
  return (
    <Card flush title="Evidence" icon="film-outline">
      <Rows>
        {evidence.clips.map((clip) => (
          <ClipFileRow key={clip.id} clip={clip} />
        ))}
        <HoldRow
          subject="this incident and its clips"
          held={evidence.held}
          busy={hold.isPending || release.isPending}
          onChange={(held) => (held ? hold : release).mutate({ params })}
        />
        <Row wrap style={styles.buttons}>
          {mayRequest && (
            <Button
              kind="secondary"
              icon="add"
              label="Request extra clip (±60 s)"
              busy={requestExtra.isPending}
              onPress={() =>
                requestExtra.mutate({ params }, { onSuccess: () => toast('Extra clip requested') })
              }
              style={styles.button}
            />
          )}
          <DownloadButton
            title="Download evidence"
            silentText="The clips, a PDF summary, the track and a SHA-256 list."
            originalText="The same, and each device's own file with its sound."
            save={save}
          >
            {({ onPress, disabled }) => (
              <Button
                kind="secondary"
                icon="archive-outline"
                label="Download ZIP"
                busy={disabled}
                onPress={onPress}
                style={styles.button}
              />
            )}
          </DownloadButton>
        </Row>
      </Rows>
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { padding: space.lg }, button: { flexGrow: 1 } });
