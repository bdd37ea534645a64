// The Compliance tab: its four views, and the way to requirements and the audit pack.
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { Banner, Button, IconButton, Screen, Segmented } from '@/components/ui';
import { size, type IconName } from '@/constants';
import { useComplianceSummary, useRequirements } from '@/lib/hooks/compliance';
import { useIsDesk, useRoom } from '@/lib/layout';
import { useCan } from '@/lib/session';
import { optionsOf } from '../wording';
import { ComplianceCalendar } from './ComplianceCalendar';
import { ComplianceGrid } from './ComplianceGrid';
import { DoneList } from './DoneList';
import { Summary } from './Summary';
import { Worklist } from './Worklist';

const allViews = optionsOf({
  worklist: 'Worklist',
  grid: 'Grid',
  calendar: 'Calendar',
  done: 'Done',
});

const links: { label: string; icon: IconName; href: Href }[] = [
  { label: 'Requirements', icon: 'list-outline', href: '/requirements' },
  { label: 'Audit pack', icon: 'archive-outline', href: '/compliance/audit-pack' },
  { label: 'Add item', icon: 'add', href: '/compliance/new' },
];

function PresetPrompt() {
  const rules = useRequirements().data?.items;
  if (!useCan('manageRules') || !rules?.every(({ builtIn }) => builtIn)) return null;
  return (
    <Banner
      text="Only driving licenses are tracked so far. Add inspections, medicals and more in one step."
      action={<Button kind="plain" label="Choose a preset" href="/requirements/presets" />}
    />
  );
}

export function ComplianceScreen() {
  const params = useLocalSearchParams<{ view?: string }>();
  const summary = useComplianceSummary();
  const isDesk = useIsDesk();
  const hasRoomForWords = useRoom() >= size.wideDesk;
  const views = allViews.filter(({ value }) => isDesk || value !== 'grid');
  const view = views.find(({ value }) => value === params.view)?.value ?? 'worklist';
  const switcher = (
    <Segmented
      label="View"
      options={views}
      value={view}
      onChange={(view) => router.setParams({ view })}
    />
  );
  const header = !isDesk && switcher;
  return (
    <Screen
      title="Compliance"
      layout="fill"
      dataFrom={summary.dataUpdatedAt}
      actions={
        <>
          {isDesk && switcher}
          {links.map((link) =>
            hasRoomForWords ? (
              <Button key={link.label} kind="secondary" {...link} />
            ) : (
              <IconButton key={link.label} {...link} />
            ),
          )}
        </>
      }
    >
      {view === 'worklist' && (
        <Worklist
          header={
            <>
              {header}
              {summary.data && <Summary summary={summary.data} />}
              <PresetPrompt />
            </>
          }
        />
      )}
      {view === 'grid' && <ComplianceGrid />}
      {view === 'calendar' && <ComplianceCalendar header={header} />}
      {view === 'done' && <DoneList header={header} />}
    </Screen>
  );
}
