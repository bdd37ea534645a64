// One device: its state, how to connect it, and its unknown alarm codes.
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { Grid, QueryState, Screen, EditAction } from '@/components/ui';
import { protocolWords } from '@/lib/devices/protocols';
import { useDevice } from '@/lib/hooks/devices';
import { useCan } from '@/lib/session';
import { AlarmCodesCard } from './AlarmCodesCard';
import { ConnectCard } from './ConnectCard';
import { DeviceStatusCard } from './DeviceStatusCard';

export function DeviceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDevice(id, useIsFocused() ? 'waiting' : 'slow');
  const canEdit = useCan('manageFleet');
  return (
    <Screen
      title={query.data?.serial ?? 'Device'}
      subtitle={query.data && `${protocolWords[query.data.protocol].label} device`}
      backTo="/devices"
      dataFrom={query.dataUpdatedAt}
      actions={canEdit && query.data && <EditAction href={`/devices/${id}/edit`} />}
    >
      <QueryState query={query}>
        {(device) => (
          <Grid>
            <DeviceStatusCard device={device} />
            <ConnectCard device={device} />
            {device.unknownAlarmCodes.length + Object.keys(device.alarmCodes).length > 0 && (
              <AlarmCodesCard device={device} />
            )}
          </Grid>
        )}
      </QueryState>
    </Screen>
  );
}
