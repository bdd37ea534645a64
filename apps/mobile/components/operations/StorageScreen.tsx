// What is stored, and for how long it is kept.
import {
  retainedKinds,
  retentionRoutes,
  suggestedRetention,
  type RetainedKind,
} from '@fleet/core/operations';
import type { RouteOutput } from '@fleet/core/common';
import { Banner, Card, confirm, QueryState, Screen, Select, Text } from '@/components/ui';
import { useApiMutation, useApiQuery } from '@/lib/api';
import { countOf, formatBytes } from '@/lib/format';
import { toast } from '@/lib/toast';

const kinds = {
  video: { title: 'Video', icon: 'videocam-outline', one: 'clip', note: 'Clips on hold stay.' },
  events: {
    title: 'Events',
    icon: 'warning-outline',
    one: 'event',
    note: 'Their notes and clips go with them. Events on hold stay.',
  },
  positions: {
    title: 'Positions',
    icon: 'navigate-outline',
    one: 'position',
    note: 'Trips and daily totals stay.',
  },
} as const;

const PERIODS = [7, 30, 60, 90, 180, 365, 730, 1095, 1825];
const periodLabel = (days: number) =>
  days % 365 ? countOf(days, 'day') : countOf(days / 365, 'year');

function KindCard({
  kind,
  storage,
}: {
  kind: RetainedKind;
  storage: RouteOutput<typeof retentionRoutes.read>;
}) {
  const { title, icon, one, note } = kinds[kind];
  const { count, bytes } = storage.used[kind];
  const current = storage.days[kind];
  const update = useApiMutation(retentionRoutes.update);
  const options = [...new Set([...PERIODS, ...(current ? [current] : [])])]
    .filter((days) => retentionRoutes.update.body.safeParse({ [kind]: days }).success)
    .sort((a, b) => a - b)
    .map((days) => ({
      value: days,
      label: `Keep for ${periodLabel(days)}`,
      detail: days === suggestedRetention[kind] ? 'Suggested' : undefined,
    }));

  async function choose(days: number | null) {
    const deletesMore = days !== null && days < (current ?? Infinity);
    const agreed =
      !deletesMore ||
      (await confirm({
        title: `Delete ${one}s older than ${periodLabel(days)}?`,
        message: `They go within the hour, and from then on as they age. This cannot be undone. ${note}`,
        action: 'Delete them',
        destructive: true,
      }));
    if (agreed)
      update.mutate({ body: { [kind]: days } }, { onSuccess: () => toast('Retention saved') });
  }

  return (
    <Card title={title} icon={icon}>
      <Text variant="figure">
        {countOf(count, one)}
        {bytes ? ` · ${formatBytes(bytes)}` : ''}
      </Text>
      <Select
        label={`${title} retention`}
        options={options}
        value={current}
        noneLabel="Keep forever"
        onChange={(days) => void choose(days)}
      />
      <Text variant="caption" color="muted">
        Suggested: {periodLabel(suggestedRetention[kind])}. {note}
      </Text>
    </Card>
  );
}

export function StorageScreen() {
  const query = useApiQuery(retentionRoutes.read, {}, { poll: false });
  return (
    <Screen title="Storage and retention" needs="manageOrg" backTo="/more" width="form">
      <QueryState query={query}>
        {(storage) => (
          <>
            {retainedKinds.map((kind) => (
              <KindCard key={kind} kind={kind} storage={storage} />
            ))}
            <Banner
              icon="archive"
              text="An archived vehicle's events and clips go when they are 90 days old, unless on hold."
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
