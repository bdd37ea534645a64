// The Cameras tab: a grid of road pictures. Opening it starts no stream.
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  Column,
  QueryState,
  Row,
  Screen,
  SearchBox,
  Text,
  TitleAction,
  usePullToRefresh,
  useScreenInsets,
  type EmptyProps,
} from '@/components/ui';
import { size, space } from '@/constants';
import { cameraStatusLooks, pictureSize } from '@/constants/cameras';
import { useNow } from '@/lib/clock';
import { countOf } from '@/lib/format';
import { useCameraList } from '@/lib/hooks/cameras';
import { useRoom } from '@/lib/layout';
import { useCan } from '@/lib/session';
import { useDebounced } from '@/lib/useDebounced';
import { TileSkeleton, VehicleTile } from './VehicleTile';

const PAGE_SIZE = 40;

function useGrid() {
  const room = Math.min(useRoom(), size.column);
  const columns = Math.max(
    room < size.cramped ? 1 : 2,
    Math.floor(room / (pictureSize.tile + space.xl)),
  );
  const cell = (content: ReactNode, key?: number) => (
    <View key={key} style={[styles.cell, { width: `${100 / columns}%` }]}>
      {content}
    </View>
  );
  return { columns, cell };
}

export function CamerasScreen() {
  const [search, setSearch] = useState('');
  const [onlineOnly, setOnlineOnly] = useState(false);
  const query = useCameraList({
    search: useDebounced(search),
    online: onlineOnly || undefined,
    limit: PAGE_SIZE,
  });
  const counts = query.data?.pages[0]?.counts;
  const { columns, cell } = useGrid();
  const { bottom } = useScreenInsets();
  const now = useNow();
  const canAdd = useCan('manageFleet');
  const isFiltered = onlineOnly || search !== '';

  const showAll = () => {
    setSearch('');
    setOnlineOnly(false);
  };
  const empty: EmptyProps = isFiltered
    ? {
        icon: 'videocam-off-outline',
        title: search ? 'No vehicle matches' : 'No camera is online',
        action: <Button kind="secondary" label="Show all cameras" onPress={showAll} />,
      }
    : {
        icon: 'videocam-outline',
        title: 'No cameras yet',
        text: 'Pair a dashcam with a vehicle, and its road shows here.',
        action: canAdd && <Button icon="add" label="Add device" href="/devices/new" />,
      };

  const filters = (isFiltered || Boolean(counts?.vehicles)) && (
    <Column gap="sm" style={styles.cell}>
      <Row>
        <Column grow>
          <SearchBox label="Search vehicles" value={search} onChange={setSearch} />
        </Column>
        <Chip
          {...cameraStatusLooks.online}
          count={counts?.online}
          selected={onlineOnly}
          onPress={() => setOnlineOnly(!onlineOnly)}
        />
      </Row>
      {counts && (
        <Text variant="row" color="muted">
          {countOf(counts.cameras, 'camera')} on {countOf(counts.vehicles, 'vehicle')}
        </Text>
      )}
    </Column>
  );

  return (
    <Screen
      title="Cameras"
      layout="fill"
      dataFrom={query.dataUpdatedAt}
      actions={
        <>
          <TitleAction
            kind="secondary"
            icon="cloud-download-outline"
            label="Request footage"
            href="/footage/new"
          />
          <TitleAction kind="secondary" icon="film-outline" label="Clips" href="/clips" />
        </>
      }
    >
      <FlatList
        key={columns}
        data={query.items}
        numColumns={columns}
        keyExtractor={({ vehicleId }) => vehicleId}
        extraData={now}
        renderItem={({ item }) => cell(<VehicleTile vehicle={item} now={now} />)}
        // A tile may hold a video decoder, and a phone has few.
        windowSize={3}
        initialNumToRender={4}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh()}
        onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
        contentContainerStyle={{ padding: space.md, paddingBottom: space.xl + bottom }}
        ListHeaderComponent={filters || null}
        ListEmptyComponent={
          <View>
            <QueryState
              query={{ ...query, data: query.items }}
              empty={empty}
              skeleton={
                <Row wrap gap="none" role="progressbar" aria-label="Loading">
                  {Array.from({ length: 2 * columns }, (_, index) => cell(<TileSkeleton />, index))}
                </Row>
              }
            >
              {() => null}
            </QueryState>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ cell: { padding: space.gap / 2 } });
