// The part of Settings that chooses which alerts notify, and tries a notification out.
import { meRoutes } from '@fleet/core/accounts';
import { severities } from '@fleet/core/common';
import { Icon, ListRow, RowGroup } from '@/components/ui';
import { severityLooks } from '@/constants';
import { useApiMutation } from '@/lib/api';
import { testChannel } from '@/lib/push';
import { useMe } from '@/lib/session';
import { PermissionBanner } from './PermissionBanner';

const choices = {
  critical: { title: 'Critical only', subtitle: 'Such as collision warnings and fatigue' },
  warning: { title: 'Critical and warning', subtitle: 'Also harsh braking and speeding' },
  info: { title: 'Everything', subtitle: 'Also device and compliance notices' },
};

export function NotificationSettings() {
  const { notifyMin } = useMe();
  const save = useApiMutation(meRoutes.update);
  return (
    <>
      <RowGroup
        title="Notify me about"
        footer="Notifications arrive while the app is open. Alerts also come by mail if the server is set up to send it."
      >
        {severities.map((severity) => (
          <ListRow
            key={severity}
            {...choices[severity]}
            icon={severityLooks[severity].icon}
            color={severityLooks[severity].color}
            selected={severity === notifyMin}
            trailing={severity === notifyMin && <Icon name="checkmark" color="accent" />}
            onPress={() => save.mutate({ body: { notifyMin: severity } })}
          />
        ))}
      </RowGroup>
      <PermissionBanner />
      <RowGroup>
        <ListRow
          icon="paper-plane-outline"
          title="Send a test notification"
          onPress={testChannel.sendTest}
        />
      </RowGroup>
    </>
  );
}
