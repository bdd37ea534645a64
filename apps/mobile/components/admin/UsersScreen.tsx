// The people who can sign in, and their roles.
import type { User } from '@fleet/core/accounts';
import { useState } from 'react';
import { Badge, ListRow, PagedList, Screen, TitleAction } from '@/components/ui';
import { useUsers } from '@/lib/hooks/users';
import { roleWords } from '@/lib/roles';
import { useMe } from '@/lib/session';
import { EditUserSheet, InviteSheet } from './UserSheets';

export function UsersScreen() {
  const users = useUsers();
  const me = useMe();
  const [open, setOpen] = useState<User | 'invite'>();
  const close = () => setOpen(undefined);
  return (
    <Screen
      title="Users"
      layout="fill"
      width="form"
      needs="manageUsers"
      backTo="/more"
      actions={
        <TitleAction
          icon="person-add-outline"
          label="Invite user"
          onPress={() => setOpen('invite')}
        />
      }
    >
      <PagedList
        query={users}
        empty={{ icon: 'people-outline', title: 'No users yet' }}
        renderItem={(user) => (
          <ListRow
            icon={user.invited ? 'mail-outline' : 'person-outline'}
            title={user.invited ? user.email : `${user.name}${user.id === me.id ? ' (you)' : ''}`}
            subtitle={[roleWords[user.role].label, !user.invited && user.email]
              .filter(Boolean)
              .join(' · ')}
            trailing={user.invited && <Badge label="Invited" color="info" icon="time" />}
            onPress={() => setOpen(user)}
          />
        )}
      />
      {open === 'invite' ? (
        <InviteSheet onClose={close} />
      ) : (
        open && <EditUserSheet user={open} onClose={close} />
      )}
    </Screen>
  );
}
