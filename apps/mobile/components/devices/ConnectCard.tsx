// How to point a device at this server, and its key while that can still be shown.
import { deviceRoutes, type Device } from '@fleet/core/fleet';
import { Banner, Button, Card, confirm, CopyBox, QueryState, Text } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { keepFreshKey, useFreshKeys } from '@/lib/devices/freshKeys';
import { connectionGuide, isLoopback, protocolWords } from '@/lib/devices/protocols';
import { useDeviceEndpoints } from '@/lib/hooks/devices';
import { useCan } from '@/lib/session';
import { toast } from '@/lib/toast';

const newKey = {
  action: 'Replace key',
  message: 'The old key stops working at once. The device is refused until it has the new one.',
  done: 'Key replaced',
};
const newRegistration = {
  action: 'Reset registration',
  message:
    'Do this after a factory reset. The next device to connect with this terminal number is trusted.',
  done: 'The device can register again',
};

export function ConnectCard({ device }: { device: Device }) {
  const endpoints = useDeviceEndpoints();
  const rotate = useApiMutation(deviceRoutes.rotateKey);
  const key = useFreshKeys((keys) => keys[device.id]);
  const canRotate = useCan('manageFleet') && device.protocol !== 'teltonika';
  const { usesKey } = protocolWords[device.protocol];
  const { action, message, done } = usesKey ? newKey : newRegistration;

  async function askToRotate() {
    if (!(await confirm({ title: `${action}?`, message, action, destructive: true }))) return;
    rotate.mutate(
      { params: { id: device.id } },
      {
        onSuccess(rotated) {
          keepFreshKey(rotated);
          toast(done);
        },
      },
    );
  }

  return (
    <Card icon="link" title="How to connect it">
      <QueryState query={endpoints}>
        {(addresses) => {
          const { intro, copies, warning } = connectionGuide(device, addresses, key);
          return (
            <>
              {warning && <Banner tone="warning" text={warning} />}
              {device.protocol !== 'http' && isLoopback(addresses.host) && (
                <Banner text="This address works only on the server's own machine. For a real device, give the server a public address with FLEET_PUBLIC_URL." />
              )}
              <Text color="muted">{intro}</Text>
              {copies.map((copy) => (
                <CopyBox key={copy.label} {...copy} />
              ))}
            </>
          );
        }}
      </QueryState>
      {usesKey && key && <CopyBox label="Device key" text={key} />}
      {usesKey && (
        <Text variant="caption" color="muted">
          {key
            ? 'Copy the key now: it is shown only this once.'
            : 'Put its key in place of DEVICE_KEY. A key is shown only once; replace it if it is lost.'}
        </Text>
      )}
      {canRotate && (
        <Button
          kind="secondary"
          icon="key-outline"
          label={action}
          busy={rotate.isPending}
          onPress={() => void askToRotate()}
        />
      )}
    </Card>
  );
}
