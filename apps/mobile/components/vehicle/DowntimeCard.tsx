// A vehicle's downtime, and the sheet that enters or corrects it.
import { toIso } from '@fleet/core/common';
import { type Downtime, downtimeForm, downtimeRoutes, type Vehicle } from '@fleet/core/fleet';
import { useState } from 'react';
import {
  Button,
  Card,
  confirm,
  DateField,
  FormSheet,
  ListRow,
  QueryState,
  Rows,
  TextField,
} from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { serverNow, useNow } from '@/lib/clock';
import { useZodForm } from '@/lib/form';
import { formatDuration, useFormat } from '@/lib/format';
import { useDowntime } from '@/lib/hooks/history';
import { useCan } from '@/lib/session';

function DowntimeSheet({
  vehicleId,
  saved,
  onClose,
}: {
  vehicleId: string;
  saved?: Downtime;
  onClose: () => void;
}) {
  const form = useZodForm(
    downtimeForm,
    saved ?? { vehicleId, from: toIso(serverNow()), to: null, reason: '' },
  );
  const create = useApiMutation(downtimeRoutes.create);
  const update = useApiMutation(downtimeRoutes.update);
  const remove = useApiMutation(downtimeRoutes.remove);
  const askToRemove = async ({ id }: Downtime) => {
    const question = {
      title: 'Remove this downtime?',
      message: 'It will no longer count in reports.',
    };
    if (await confirm({ ...question, action: 'Remove', destructive: true })) {
      remove.mutate({ params: { id } }, { onSuccess: onClose });
    }
  };
  return (
    <FormSheet
      title={saved ? 'Edit downtime' : 'Add downtime'}
      {...{ form, onClose }}
      onSubmit={(body) =>
        saved
          ? update.mutateAsync({ params: { id: saved.id }, body })
          : create.mutateAsync({ body })
      }
    >
      <TextField form={form} name="reason" label="Reason" placeholder="Flat tire" />
      <DateField form={form} name="from" label="From" mode="instant" />
      <DateField
        form={form}
        name="to"
        label="To"
        mode="instant"
        optional
        hint="Leave it empty while the vehicle is still down."
      />
      {saved && (
        <Button
          kind="danger"
          label="Remove"
          busy={remove.isPending}
          onPress={() => void askToRemove(saved)}
        />
      )}
    </FormSheet>
  );
}

export function DowntimeCard({ vehicle: { id: vehicleId, archivedAt } }: { vehicle: Vehicle }) {
  const format = useFormat();
  const now = useNow();
  const mayEdit = useCan('manageFleet');
  const query = useDowntime(vehicleId);
  const [editing, setEditing] = useState<{ saved?: Downtime }>();
  return (
    <Card
      flush
      title="Downtime"
      icon="build-outline"
      action={
        mayEdit &&
        !archivedAt && (
          <Button
            kind="plain"
            label="Add"
            aria-label="Add downtime"
            onPress={() => setEditing({})}
          />
        )
      }
    >
      <QueryState query={{ ...query, data: query.items }}>
        {(items) => (
          <Rows>
            {items.length === 0 && (
              <ListRow title="None entered" subtitle="Time in the workshop counts by itself." />
            )}
            {items.map((saved) => {
              const { id, reason, from, to } = saved;
              return (
                <ListRow
                  key={id}
                  title={reason}
                  subtitle={`${format.dateTime(from)} – ${to ? format.dateTime(to) : 'open'}`}
                  value={formatDuration(
                    Math.max(0, (to ? Date.parse(to) : now) - Date.parse(from)),
                  )}
                  onPress={mayEdit ? () => setEditing({ saved }) : undefined}
                />
              );
            })}
            {query.hasNextPage && (
              <Button
                kind="plain"
                label="Show earlier"
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </Rows>
        )}
      </QueryState>
      {editing && (
        <DowntimeSheet vehicleId={vehicleId} {...editing} onClose={() => setEditing(undefined)} />
      )}
    </Card>
  );
}
