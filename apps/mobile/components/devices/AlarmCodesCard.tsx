// Alarm codes that a device sent and no table knows, for an admin to give a meaning.
import { eventTypes } from '@fleet/core/devices';
import { deviceRoutes, type Device } from '@fleet/core/fleet';
import { eventTypeLabels } from '@fleet/core/safety';
import { Card, Fact, FieldFrame, Select, Text, type Option } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { useCan } from '@/lib/session';

type Meaning = Device['alarmCodes'][string];

const meanings: Option<Meaning>[] = [
  ...eventTypes.map((value) => ({ value, label: eventTypeLabels[value] })),
  { value: 'ignore', label: 'Ignore it' },
];
const UNMAPPED = 'Not mapped';

export function AlarmCodesCard({ device }: { device: Device }) {
  const canMap = useCan('manageRules');
  const mapping = useApiMutation(deviceRoutes.mapAlarmCodes);
  const isUnconfirmed = mapping.isPending && mapping.variables;
  const alarmCodes = isUnconfirmed ? mapping.variables.body.alarmCodes : device.alarmCodes;
  const codes = [
    ...new Set([...device.unknownAlarmCodes, ...Object.keys(device.alarmCodes)]),
  ].sort();

  function choose(code: string, meaning: Meaning | null) {
    const { [code]: _before, ...others } = alarmCodes;
    mapping.mutate({
      params: { id: device.id },
      body: { alarmCodes: meaning ? { ...others, [code]: meaning } : others },
    });
  }

  return (
    <Card icon="help-buoy-outline" title="Unknown alarm codes">
      <Text color="muted">
        These codes make no event until an admin says what they mean. The maker&apos;s manual lists
        them.
      </Text>
      {codes.map((code) =>
        canMap ? (
          <FieldFrame key={code} label={code}>
            <Select
              label={`Meaning of ${code}`}
              noneLabel={UNMAPPED}
              options={meanings}
              value={alarmCodes[code]}
              onChange={(meaning) => choose(code, meaning)}
            />
          </FieldFrame>
        ) : (
          <Fact key={code} label={code}>
            {meanings.find(({ value }) => value === alarmCodes[code])?.label ?? UNMAPPED}
          </Fact>
        ),
      )}
    </Card>
  );
}
