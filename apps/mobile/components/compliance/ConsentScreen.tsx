// A driver's monitoring consent: the notice to sign, the signed copy, and withdrawal.
import {
  CONSENT_KEY,
  CONSENT_TITLE,
  consentForm,
  consentRoutes,
  type Consent,
  type ConsentForm,
} from '@fleet/core/compliance';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  Button,
  Card,
  DateField,
  Fact,
  FormSheet,
  Grid,
  QueryState,
  Row,
  Screen,
  Separator,
  Text,
  TextField,
} from '@/components/ui';
import { checkLooks } from '@/constants/compliance';
import { useApiMutation } from '@/lib/api';
import { saveFile } from '@/lib/files';
import { useZodForm } from '@/lib/form';
import { formatDay, useFormat } from '@/lib/format';
import { useConsent } from '@/lib/hooks/compliance';
import { useCan } from '@/lib/session';
import { DocumentsField, useUploads } from './check/Documents';
import { HistoryCard } from './check/HistoryCard';
import { Verdict } from './check/StandingCard';
import { useDownload } from './useDownload';

const changes = {
  give: { title: 'Record consent', day: 'Signed on', documents: 'Signed copy' },
  withdraw: { title: 'Record withdrawal', day: 'Withdrawn on', documents: 'Documents' },
};

interface SheetProps {
  id: string;
  change: keyof typeof changes;
  day: string;
  onClose: () => void;
}

function ConsentSheet({ id, change, day, onClose }: SheetProps) {
  const words = changes[change];
  const send = useApiMutation(consentRoutes[change]);
  const uploads = useUploads();
  const form = useZodForm(consentForm, { day });
  const save = async (values: ConsentForm) =>
    send.mutateAsync({ params: { id }, body: { ...values, documentIds: await uploads.ids() } });
  return (
    <FormSheet {...{ form, onClose }} title={words.title} onSubmit={save}>
      <DateField form={form} name="day" label={words.day} />
      <DocumentsField form={form} name="documentIds" label={words.documents} uploads={uploads} />
      <TextField form={form} name="note" label="Note" multiline />
    </FormSheet>
  );
}

function ConsentCard({ id, consent }: { id: string; consent: Consent }) {
  const [change, setChange] = useState<keyof typeof changes>();
  const today = useFormat().today();
  const mayRecord = useCan('manageDrivers');
  const notice = useDownload();
  const current = consent.periods.find(({ withdrawnOn }) => !withdrawnOn);
  return (
    <Card>
      {consent.inForce ? (
        <Verdict
          {...checkLooks.met}
          label="Consent on file"
          text="Cabin and driver cameras may be used, and their events link to this driver."
        />
      ) : (
        <Verdict
          {...checkLooks.missing}
          label="No consent"
          text="Cabin and driver cameras stay blocked, and their events link to nobody."
        />
      )}
      {consent.periods.length > 0 && <Separator />}
      {consent.periods.map(({ givenOn, withdrawnOn }, index) => (
        <Fact key={index} label={`Given ${formatDay(givenOn)}`}>
          {withdrawnOn ? `Withdrawn ${formatDay(withdrawnOn)}` : 'Not withdrawn'}
        </Fact>
      ))}
      {mayRecord && !current && (
        <Button icon="checkmark" label="Record consent" onPress={() => setChange('give')} />
      )}
      <Row wrap>
        <Button
          kind="secondary"
          icon="print-outline"
          label="Notice to sign"
          busy={notice.isPending}
          onPress={() =>
            notice.start(() =>
              saveFile(consentRoutes.notice, { params: { id } }, 'monitoring-notice.pdf'),
            )
          }
        />
        {mayRecord && current && (
          <>
            <Button kind="secondary" label="Add signed copy" onPress={() => setChange('give')} />
            <Button kind="danger" label="Record withdrawal" onPress={() => setChange('withdraw')} />
          </>
        )}
      </Row>
      {!mayRecord && (
        <Text variant="caption" color="muted">
          An admin records consent and its withdrawal.
        </Text>
      )}
      {change && (
        <ConsentSheet
          {...{ id, change }}
          day={change === 'give' && current ? current.givenOn : today}
          onClose={() => setChange(undefined)}
        />
      )}
    </Card>
  );
}

export function ConsentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const consent = useConsent(id);
  return (
    <Screen
      title={CONSENT_TITLE}
      subtitle={consent.data?.driverName}
      backTo="/compliance"
      dataFrom={consent.dataUpdatedAt}
    >
      <QueryState query={consent}>
        {(data) => (
          <Grid>
            <ConsentCard id={id} consent={data} />
            <HistoryCard subjectId={id} checkKey={CONSENT_KEY} />
          </Grid>
        )}
      </QueryState>
    </Screen>
  );
}
