// What to coach a driver on, and the notes kept about it.
import { daySchema, requiredText, shiftDay } from '@fleet/core/common';
import { complianceRoutes } from '@fleet/core/compliance';
import { driverNoteRoutes, eventTypeLabels, type Scorecard } from '@fleet/core/safety';
import { useState } from 'react';
import { z } from 'zod';
import { LogEntry } from '@/components/alerts/LogEntry';
import { NoteSheet } from '@/components/alerts/NoteSheet';
import { Button, Card, DateField, FormSheet, QueryState, Text, TextField } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useFormat } from '@/lib/format';
import { useCoachingNotes } from '@/lib/hooks/scores';
import { toast } from '@/lib/toast';
import { insightLine } from './wording';

const DAYS_TO_COACH = 14;
const coachingForm = z.object({ title: requiredText(100), dueDate: daySchema });

function CoachingSheet(props: { driverId: string; topic: string; onClose: () => void }) {
  const create = useApiMutation(complianceRoutes.create);
  const form = useZodForm(coachingForm, {
    title: `Coaching: ${props.topic.toLowerCase()}`,
    dueDate: shiftDay(useFormat().today(), DAYS_TO_COACH),
  });
  async function save(values: z.output<typeof coachingForm>) {
    const subject = { subject: 'driver', subjectId: props.driverId } as const;
    await create.mutateAsync({ body: { ...values, ...subject, kind: 'coaching' } });
    toast('Coaching item created');
  }
  return (
    <FormSheet
      title="Coaching item"
      submitLabel="Create"
      form={form}
      onSubmit={save}
      onClose={props.onClose}
    >
      <TextField form={form} name="title" label="Title" />
      <DateField form={form} name="dueDate" label="Due date" mode="day" />
    </FormSheet>
  );
}

export function InsightCard({ card: { insight, driverId } }: { card: Scorecard }) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  if (!insight) return null;
  return (
    <Card title="Insight" icon="bulb-outline">
      <Text>{insightLine(insight, format)}</Text>
      <Button
        kind="secondary"
        icon="school-outline"
        label="Create coaching item"
        onPress={() => setOpen(true)}
      />
      {open && (
        <CoachingSheet
          driverId={driverId}
          topic={eventTypeLabels[insight.type]}
          onClose={() => setOpen(false)}
        />
      )}
    </Card>
  );
}

export function CoachingNotes({ driverId }: { driverId: string }) {
  const notes = useCoachingNotes(driverId);
  const add = useApiMutation(driverNoteRoutes.create);
  const [open, setOpen] = useState(false);
  return (
    <Card
      title="Coaching notes"
      icon="chatbox-outline"
      action={<Button kind="plain" label="Add note" onPress={() => setOpen(true)} />}
    >
      <QueryState query={{ ...notes, data: notes.items }}>
        {(items) =>
          items.length === 0 ? (
            <Text color="muted">Keep what was discussed and agreed here.</Text>
          ) : (
            items.map(({ id, authorName, createdAt, text }) => (
              <LogEntry
                key={id}
                icon="chatbox-outline"
                headline={authorName}
                at={createdAt}
                text={text}
              />
            ))
          )
        }
      </QueryState>
      {notes.hasNextPage && (
        <Button kind="plain" label="Show older notes" onPress={() => void notes.fetchNextPage()} />
      )}
      {open && (
        <NoteSheet
          title="Coaching note"
          onSave={(text) => add.mutateAsync({ params: { id: driverId }, body: { text } })}
          onClose={() => setOpen(false)}
        />
      )}
    </Card>
  );
}
