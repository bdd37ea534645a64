// The Alerts Inbox. Its filters live in the address, so that other screens can link to a view.
import { severities } from '@fleet/core/common';
import { eventTypes } from '@fleet/core/devices';
import {
  eventFilter,
  eventStateLabels,
  eventStates,
  eventTypeLabels,
  type EventFilter,
} from '@fleet/core/safety';
import { router, useLocalSearchParams } from 'expo-router';
import { DriverPicker, VehiclePicker } from '@/components/fleet/Pickers';
import { PermissionBanner } from '@/components/push/PermissionBanner';
import { Banner, Button, Chip, ChipRow, PagedList, Screen, Select } from '@/components/ui';
import { severityLooks, size } from '@/constants';
import { eventTypeIcons } from '@/constants/events';
import { countOf } from '@/lib/format';
import { useEventList } from '@/lib/hooks/events';
import { useNotices } from '@/lib/hooks/notices';
import { useRoom } from '@/lib/layout';
import { useOnline } from '@/lib/online';
import { useQueuedActions } from '@/lib/queue';
import { EventRow } from './EventRow';

const stateOptions = eventStates.map((value) => ({ value, label: eventStateLabels[value] }));
const severityOptions = severities.map((value) => ({ value, label: severityLooks[value].label }));
const typeOptions = eventTypes.map((value) => ({
  value,
  label: eventTypeLabels[value],
  icon: eventTypeIcons[value],
}));

const ALL_STATES = 'all';
const cleared = Object.fromEntries(
  Object.keys(eventFilter.omit({ state: true }).shape).map((name) => [name, undefined]),
);

function useInboxFilter(): EventFilter {
  // The router keeps a parameter named `state` for itself.
  const { show: state = 'open', ...rest } = useLocalSearchParams();
  const wanted = state === ALL_STATES ? rest : { ...rest, state };
  return eventFilter.safeParse(wanted).data ?? { state: 'open' };
}

function Filters({ filter }: { filter: EventFilter }) {
  const choice = <Name extends keyof EventFilter>(name: Name) => ({
    chip: true,
    value: filter[name],
    onChange: (value: string | null) => router.setParams({ [name]: value ?? undefined }),
  });
  return (
    <ChipRow>
      <Select
        label="State"
        noneLabel="All states"
        options={stateOptions}
        {...choice('state')}
        onChange={(state) => router.setParams({ show: state ?? ALL_STATES })}
      />
      <Select
        label="Severity"
        noneLabel="All severities"
        options={severityOptions}
        {...choice('severity')}
      />
      <Select label="Type" noneLabel="All types" options={typeOptions} {...choice('type')} />
      <VehiclePicker label="Vehicle" noneLabel="All vehicles" {...choice('vehicleId')} />
      <DriverPicker label="Driver" noneLabel="All drivers" {...choice('driverId')} />
    </ChipRow>
  );
}

export function InboxScreen() {
  const filter = useInboxFilter();
  const events = useEventList(filter);
  const unread = useNotices().data?.pages[0]?.unread;
  const waiting = useQueuedActions().length;
  const online = useOnline();
  const wide = useRoom() >= size.wideDesk;
  const isNarrowed = Object.values(filter).some((value) => value && value !== 'open');
  const showAll = () => router.setParams({ ...cleared, show: ALL_STATES });
  const showAllButton = <Button kind="secondary" label="Show all events" onPress={showAll} />;

  return (
    <Screen
      title="Alerts Inbox"
      layout="fill"
      dataFrom={events.dataUpdatedAt}
      actions={
        <Chip
          label="Notices"
          icon="file-tray-outline"
          count={unread || undefined}
          onPress={() => router.navigate('/notices')}
        />
      }
    >
      <PagedList
        query={events}
        renderItem={(event) => <EventRow event={event} wide={wide} />}
        header={
          <>
            {online && <PermissionBanner />}
            {!online && waiting > 0 && (
              <Banner
                icon="cloud-upload-outline"
                text={`${countOf(waiting, 'action')} will sync when you are back online.`}
              />
            )}
            <Filters filter={filter} />
          </>
        }
        empty={
          isNarrowed
            ? { icon: 'funnel-outline', title: 'No events match', action: showAllButton }
            : {
                icon: 'checkmark-done',
                color: 'good',
                title: filter.state ? 'No open alerts' : 'No events yet',
                text: 'Alerts from your vehicles appear here as they happen.',
                action: filter.state && showAllButton,
              }
        }
      />
    </Screen>
  );
}
