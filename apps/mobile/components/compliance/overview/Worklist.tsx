// Everything due or missing, most urgent first, with search, filters and bulk actions.
import {
  checkStatuses,
  complianceViewRoutes,
  type CheckFilter,
  type CheckLine,
  type CheckStatus,
  type StatusCounts,
} from '@fleet/core/compliance';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  IconButton,
  PagedList,
  Row,
  SearchBox,
  Text,
  type EmptyProps,
} from '@/components/ui';
import { size, space } from '@/constants';
import { checkLooks } from '@/constants/compliance';
import { saveFile } from '@/lib/files';
import { countOf, useFormat } from '@/lib/format';
import { useWorklist } from '@/lib/hooks/compliance';
import { useIsDesk } from '@/lib/layout';
import { useDebounced } from '@/lib/useDebounced';
import { CompleteSheet } from '../check/CompleteSheet';
import { BulkBar } from './BulkBar';
import { checkId, CheckRow, Tick } from './CheckRow';
import { ExportButton, FilterChips } from './Filters';
import { useSelection } from './useSelection';

const alwaysOffered: CheckStatus[] = ['overdue', 'missing', 'due_soon', 'open'];
const pendingCount = (counts: StatusCounts) =>
  alwaysOffered.reduce((sum, status) => sum + counts[status], counts.failed);

function StatusChips({ status, counts }: { status?: CheckStatus; counts?: StatusCounts | null }) {
  const choose = (chosen?: CheckStatus) => router.setParams({ status: chosen });
  const offered = checkStatuses.filter(
    (each) => each === status || alwaysOffered.includes(each) || counts?.[each],
  );
  return (
    <ChipRow>
      <Chip
        label="All"
        count={counts ? pendingCount(counts) : undefined}
        selected={!status}
        onPress={() => choose()}
      />
      {offered.map((each) => (
        <Chip
          key={each}
          {...checkLooks[each]}
          count={counts?.[each]}
          selected={each === status}
          onPress={() => choose(each === status ? undefined : each)}
        />
      ))}
    </ChipRow>
  );
}

const noMatch: EmptyProps = {
  icon: 'checkmark-done',
  color: 'good',
  title: 'Nothing here',
  text: 'No item matches the search and filters.',
};

const nothingYet: EmptyProps = {
  icon: 'shield-checkmark-outline',
  title: 'Nothing to track yet',
  text: 'Licenses appear as you add drivers. Requirements add the rest for every vehicle and driver.',
  action: <Button kind="secondary" label="Import due dates" href="/import?kind=compliance" />,
};

export function Worklist({ header }: { header: ReactNode }) {
  const params = useLocalSearchParams<{ status?: string; unfit?: string }>();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<CheckFilter>({});
  const [showsFilters, setShowsFilters] = useState(false);
  const [isSelecting, setSelecting] = useState(false);
  const [completing, setCompleting] = useState<CheckLine>();
  const isDesk = useIsDesk();
  const today = useFormat().today();

  const status = checkStatuses.find((each) => each === params.status);
  const narrowing = { ...chosen, unfit: params.unfit ? true : undefined };
  const filter = { ...narrowing, status, search: useDebounced(search) };
  const worklist = useWorklist(filter);
  const selection = useSelection(worklist.items);
  const counts = worklist.data?.pages[0]?.counts;
  const total = counts ? (status ? counts[status] : pendingCount(counts)) : 0;
  const hasTicks = isDesk || isSelecting;
  const isNarrowed = Object.values(narrowing).some(Boolean);
  const isFiltered = Object.values(filter).some(Boolean);
  const isBlank =
    !isFiltered &&
    !search &&
    !worklist.isPlaceholderData &&
    counts &&
    !Object.values(counts).some(Boolean);
  const exportAs = (format: 'csv' | 'xlsx') =>
    saveFile(
      complianceViewRoutes.exportWorklist,
      { query: { ...filter, format } },
      `worklist-${today}.${format}`,
    );

  const controls = (
    <>
      <StatusChips {...{ status, counts }} />
      <Row wrap>
        <View style={styles.search}>
          <SearchBox label="Search compliance" value={search} onChange={setSearch} />
        </View>
        {!isDesk && (
          <IconButton
            icon="options-outline"
            label="Filters"
            aria-expanded={showsFilters}
            active={isNarrowed}
            onPress={() => setShowsFilters(!showsFilters)}
          />
        )}
        {(isDesk || showsFilters || narrowing.unfit) && (
          <FilterChips
            filter={narrowing}
            onChange={(changes) =>
              'unfit' in changes
                ? router.setParams({ unfit: changes.unfit ? 'true' : undefined })
                : setChosen({ ...chosen, ...changes })
            }
          />
        )}
      </Row>
      {total > 0 && (
        <Row gap="none" style={styles.listHead}>
          {hasTicks && (
            <Tick
              label="Select all shown"
              checked={selection.isAll}
              onPress={selection.toggleAll}
            />
          )}
          <Row grow style={styles.total}>
            <Text variant="overline" color="muted" heading={2}>
              {countOf(total, 'item')}
            </Text>
          </Row>
          {!isDesk && (
            <Button
              kind="plain"
              label={isSelecting ? 'Cancel' : 'Select'}
              onPress={() => {
                selection.clear();
                setSelecting(!isSelecting);
              }}
            />
          )}
          <ExportButton save={exportAs} />
        </Row>
      )}
    </>
  );

  return (
    <>
      <PagedList
        query={worklist}
        header={
          <>
            {header}
            {!isBlank && controls}
          </>
        }
        keyOf={checkId}
        empty={isFiltered ? noMatch : nothingYet}
        renderItem={(check) => (
          <CheckRow
            {...{ check, today }}
            wide={isDesk}
            selected={hasTicks ? selection.has(check) : undefined}
            onSelect={selection.toggle}
            onComplete={setCompleting}
          />
        )}
      />
      <BulkBar {...selection} />
      {completing && <CompleteSheet check={completing} onClose={() => setCompleting(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: size.field },
  listHead: { paddingLeft: space.xxs + size.hairline, marginVertical: -space.sm },
  total: { paddingLeft: space.gap },
});
