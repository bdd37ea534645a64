// The user's own settings: account, notifications and signing out.
import { useState } from 'react';
import { NotificationSettings } from '@/components/push/NotificationSettings';
import { Button, ListRow, RowGroup, Screen } from '@/components/ui';
import { roleWords } from '@/lib/roles';
import { useMe, useSession } from '@/lib/session';
import { signOut } from '@/lib/signing';
import { NameSheet, PasswordSheet } from './AccountSheets';

export function SettingsScreen() {
  const me = useMe();
  const server = useSession((session) => session.server);
  const [changing, setChanging] = useState<'name' | 'password'>();
  const close = () => setChanging(undefined);
  return (
    <Screen title="Settings" width="form" backTo="/more">
      <NotificationSettings />
      <RowGroup title="Account" footer={`Signed in to ${server} as ${me.email}`}>
        <ListRow
          icon="person-outline"
          title="Name"
          value={me.name}
          onPress={() => setChanging('name')}
        />
        <ListRow
          icon="key-outline"
          title="Change password"
          onPress={() => setChanging('password')}
        />
        <ListRow
          icon="ribbon-outline"
          title="Role"
          subtitle={roleWords[me.role].detail}
          value={roleWords[me.role].label}
        />
      </RowGroup>
      <Button
        kind="danger"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => void signOut()}
      />
      {changing === 'name' && <NameSheet onClose={close} />}
      {changing === 'password' && <PasswordSheet onClose={close} />}
    </Screen>
  );
}
