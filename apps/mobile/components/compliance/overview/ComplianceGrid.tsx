// Vehicles or drivers down the side, requirements across the top.
import {
  checkLink,
  complianceViewRoutes,
  type CheckLine,
  type GridFilter,
  type GridRow,
} from '@fleet/core/compliance';
import { memo, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import {
  cardSurface,
  Column,
  Icon,
  QueryState,
  Row,
  SearchBox,
  Segmented,
  Select,
  Text,
  Touchable,
} from '@/components/ui';
import { colors, radius, size, space, tint } from '@/constants';
import { checkLooks, complianceSize, unfitLook } from '@/constants/compliance';
import { saveFile } from '@/lib/files';
import { formatDay } from '@/lib/format';
import { useComplianceGrid } from '@/lib/hooks/compliance';
import { useDebounced } from '@/lib/useDebounced';
import { subjectOptions } from '../wording';
import { ExportButton, useGroupOptions } from './Filters';

type Columns = readonly { key: string; title: string }[];

const statusOptions = (['failed', 'overdue', 'missing', 'due_soon', 'exempt'] as const).map(
  (value) => ({ value, label: checkLooks[value].label }),
);

function Cell({ check }: { check?: CheckLine }) {
  if (!check) return <View style={styles.cell} />;
  const { icon, color, label } = checkLooks[check.status];
  const date = check.status !== 'failed' && check.dueOn && formatDay(check.dueOn);
  // Only what needs attention is filled, so that it stands out from a calm sheet.
  const isCalm = check.status === 'open' || check.status === 'met' || check.status === 'exempt';
  return (
    <Touchable
      href={checkLink(check)}
      aria-label={`${check.title} for ${check.subjectLabel}: ${label}${date ? `, ${date}` : ''}`}
      style={[styles.cell, !isCalm && { backgroundColor: tint(color) }]}
    >
      <Icon name={icon} color={color} size={size.iconSmall} />
      <Text variant="caption" color={isCalm ? 'muted' : color}>
        {date || label}
      </Text>
    </Touchable>
  );
}

const Line = memo(function Line({ row, columns }: { row: GridRow; columns: Columns }) {
  return (
    <Row gap="xxs" style={styles.line}>
      <Touchable href={`/compliance/${row.subjectId}`} style={styles.subject}>
        <Row gap="xs">
          <Text variant="strong" numberOfLines={1}>
            {row.label}
          </Text>
          {row.checks.some(({ unfit }) => unfit) && (
            <View role="img" aria-label={unfitLook.label}>
              <Icon name={unfitLook.icon} color={unfitLook.color} size={size.iconSmall} />
            </View>
          )}
        </Row>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {row.detail}
        </Text>
      </Touchable>
      {columns.map(({ key }) => (
        <Cell key={key} check={row.checks.find((check) => check.key === key)} />
      ))}
    </Row>
  );
});

function Table({ grid }: { grid: ReturnType<typeof useComplianceGrid> }) {
  const columns = grid.data?.pages[0]?.columns ?? [];
  const minWidth =
    complianceSize.gridSubject + columns.length * (complianceSize.gridCell + space.xxs) + space.sm;
  return (
    <ScrollView
      horizontal
      style={[cardSurface, styles.sheet]}
      contentContainerStyle={{ flex: 1, minWidth }}
    >
      <Column grow gap="none">
        <Row gap="xxs" style={[styles.line, styles.head]}>
          <View style={styles.subject} />
          {columns.map(({ key, title }) => (
            <View key={key} style={styles.cell}>
              <Text variant="label" numberOfLines={3}>
                {title}
              </Text>
            </View>
          ))}
        </Row>
        <FlatList
          data={grid.items}
          initialNumToRender={20}
          keyExtractor={(row) => row.subjectId}
          renderItem={({ item }) => <Line row={item} columns={columns} />}
          onEndReached={() => grid.hasNextPage && !grid.isFetching && void grid.fetchNextPage()}
        />
      </Column>
    </ScrollView>
  );
}

export function ComplianceGrid() {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<GridFilter>({ subject: 'vehicle' });
  const groups = useGroupOptions();
  const filter = { ...chosen, search: useDebounced(search) };
  const grid = useComplianceGrid(filter);
  const exportAs = (format: 'csv' | 'xlsx') =>
    saveFile(
      complianceViewRoutes.exportGrid,
      { query: { ...filter, format } },
      `${filter.subject}-compliance.${format}`,
    );
  return (
    <Column grow style={styles.frame}>
      <Row wrap>
        <Segmented
          label="Rows"
          options={subjectOptions}
          value={chosen.subject}
          onChange={(subject) => setChosen({ subject, status: chosen.status })}
        />
        <Column grow>
          <SearchBox label={`Search ${chosen.subject}s`} value={search} onChange={setSearch} />
        </Column>
        <Select
          chip
          label="Status"
          noneLabel="Any status"
          options={statusOptions}
          value={chosen.status}
          onChange={(status) => setChosen({ ...chosen, status: status ?? undefined })}
        />
        {chosen.subject === 'vehicle' && groups.length > 0 && (
          <Select
            chip
            label="Group"
            noneLabel="Any group"
            options={groups}
            value={chosen.group}
            onChange={(group) => setChosen({ ...chosen, group: group ?? undefined })}
          />
        )}
        <ExportButton save={exportAs} />
      </Row>
      <QueryState
        query={{ ...grid, data: grid.items }}
        empty={{
          icon: 'grid-outline',
          title: `No ${chosen.subject}s to show`,
          text: 'Change the search and filters, or add some under More.',
        }}
      >
        {() => <Table grid={grid} />}
      </QueryState>
    </Column>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 0 },
  frame: { padding: space.lg },
  line: { padding: space.xxs, borderBottomWidth: size.hairline, borderColor: colors.separator },
  head: { backgroundColor: colors.raised },
  subject: {
    width: complianceSize.gridSubject,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.gap,
    borderRadius: radius.button,
  },
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
  },
});
