// The More tab: every screen that has no tab of its own, as far as the user's role allows.
import { can, type Permission } from '@fleet/core/common';
import { Grid, ListRow, RowGroup, Screen } from '@/components/ui';
import { size, type IconName } from '@/constants';
import { roleWords } from '@/lib/roles';
import { useMe } from '@/lib/session';

type Destination = [
  href: string,
  icon: IconName,
  title: string,
  subtitle: string,
  needs?: Permission,
];

const groups: Record<string, Destination[]> = {
  Fleet: [
    ['/vehicles', 'bus-outline', 'Vehicles', 'Plates, groups and workshop status'],
    ['/devices', 'hardware-chip-outline', 'Devices', 'Trackers, dashcams and phones'],
    ['/drivers', 'people-outline', 'Drivers', 'Safety scores, licenses and consent'],
    ['/places', 'location-outline', 'Places', 'Depots, customers and their visits'],
    ['/import', 'cloud-upload-outline', 'Import', 'Bring in a spreadsheet', 'handleCompliance'],
  ],
  'Look back': [
    ['/reports', 'bar-chart-outline', 'Reports', 'Utilization, downtime and ranking'],
    ['/who-was-here', 'locate-outline', 'Who was here?', 'Vehicles that passed a point'],
    ['/clips', 'film-outline', 'Clip library', 'Recorded video from every camera'],
    ['/footage/new', 'recording-outline', 'Request footage', 'Fetch video of any moment'],
    ['/notices', 'megaphone-outline', 'Notices', 'Compliance and device news'],
  ],
  Rules: [
    [
      '/alert-rules',
      'options-outline',
      'Alert rules',
      'Severity and the speed limit',
      'manageRules',
    ],
    [
      '/requirements',
      'clipboard-outline',
      'Compliance requirements',
      'What falls due, and how often',
      'manageRules',
    ],
    ['/view-log', 'eye-outline', 'View log', 'Who watched which video', 'managePrivacy'],
    ['/audit-log', 'receipt-outline', 'Audit log', 'Who changed what', 'manageOrg'],
  ],
  Administration: [
    ['/users', 'person-add-outline', 'Users', 'Invites and roles', 'manageUsers'],
    ['/organization', 'business-outline', 'Organization', 'Name, time zone and unit', 'manageOrg'],
    ['/base-map', 'layers-outline', 'Base map', 'Streets for the web console', 'manageOrg'],
    [
      '/storage',
      'server-outline',
      'Storage and retention',
      'Space used, and how long data is kept',
      'manageOrg',
    ],
  ],
};

export function MoreMenu() {
  const me = useMe();
  const allowed = Object.entries(groups)
    .map(([title, all]) => ({
      title,
      rows: all.filter(([, , , , needs = 'view']) => can(me.role, needs)),
    }))
    .filter(({ rows }) => rows.length > 0);
  return (
    <Screen title="More" subtitle={me.org.name}>
      <RowGroup>
        <ListRow
          href="/settings"
          icon="settings-outline"
          title="Settings"
          subtitle={`${me.name} · ${roleWords[me.role].label}`}
        />
      </RowGroup>
      <Grid minWidth={size.dialog}>
        {allowed.map((group) => (
          <RowGroup key={group.title} title={group.title}>
            {group.rows.map(([href, icon, title, subtitle]) => (
              <ListRow key={href} {...{ href, icon, title, subtitle }} />
            ))}
          </RowGroup>
        ))}
      </Grid>
    </Screen>
  );
}
