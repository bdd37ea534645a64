// Live Map: every vehicle on a full-bleed map, with the list beside it at a desk.
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  ChipRow,
  Column,
  FloatingButton,
  LivePill,
  OfflineBanner,
  Row,
  Screen,
  SearchBox,
  Separator,
  Sheet,
  Text,
  useScreenInsets,
} from '@/components/ui';
import { colors, radius, shadows, size, space } from '@/constants';
import { countOf } from '@/lib/format';
import { useIsDesk } from '@/lib/layout';
import { MapButtons } from '../MapButtons';
import { MapSurface } from '../surface/MapSurface';
import { isOnMap } from './clusters';
import { KindChips, StateChips } from './FilterChips';
import { noFilter } from './filters';
import { FleetList } from './FleetList';
import { EmptyMapNotice, StreetsHint, useMayChooseBaseMap } from './MapNotices';
import { MapTools } from './MapTools';
import { MarkerSheet } from './sheet';
import { useLiveMap } from './useLiveMap';
import { VehicleSummary } from './VehicleSummary';

export function LiveMapScreen() {
  const live = useLiveMap();
  const { fleet, filters, shown, selected, select, view } = live;
  const isDesk = useIsDesk();
  const safe = useScreenInsets();
  const mayChooseBaseMap = useMayChooseBaseMap();
  const [wantsList, setWantsList] = useState(false);
  const [barHeight, setBarHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState<number>(size.field + size.header);
  const hasVehicles = Boolean(fleet.items?.length);
  const isListOver =
    !isDesk && hasVehicles && !selected && (wantsList || filters.filter.search !== '');
  const bottom = selected && !isDesk ? sheetHeight : safe.bottom;

  const search = (
    <SearchBox
      label="Search plate, name or driver"
      value={filters.filter.search}
      onChange={(text) => {
        filters.onChange({ ...filters.filter, search: text });
        if (selected) select();
      }}
    />
  );
  const list = (items = shown) => (
    <FleetList
      source={{ ...fleet, items }}
      selectedId={selected?.vehicle.id}
      onSelect={select}
      onClearFilters={() => filters.onChange(noFilter)}
    />
  );
  const summary = selected && (
    <VehicleSummary
      {...selected}
      isFollowing={view.isFollowing}
      onFollow={(follow) => (follow ? view.follow() : view.letGo())}
      onClose={() => select()}
    />
  );

  return (
    <Screen title="Live Map" layout="bare">
      <Row grow gap="none" align="stretch">
        {isDesk && hasVehicles && (
          <View style={styles.sidebar}>
            <Column style={styles.sidebarHead}>
              <Row>
                <Text variant="title" heading={1}>
                  Live Map
                </Text>
                <LivePill query={fleet.feed} poll="positions" />
                <Text variant="row" color="muted" style={styles.count}>
                  {countOf(shown.length, 'vehicle')}
                </Text>
              </Row>
              {search}
              <ChipRow>
                <KindChips {...filters} />
              </ChipRow>
            </Column>
            <Separator />
            {list()}
          </View>
        )}
        <Column grow>
          <MapSurface
            label="Live map"
            {...live.surface}
            insets={{ top: barHeight, bottom, left: isDesk && selected ? size.sidebar : 0 }}
          />
          {!selected && <EmptyMapNotice fleet={fleet} />}
          {isListOver && (
            <View style={[styles.listOver, { paddingTop: barHeight, paddingBottom: bottom }]}>
              {list()}
            </View>
          )}
          <Column
            gap="sm"
            onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
            style={[styles.bar, { paddingTop: safe.top + space.gap }]}
          >
            {hasVehicles && !isDesk && (
              <Row style={styles.inset}>
                <Column grow>{search}</Column>
                {filters.filter.search === '' && (
                  <FloatingButton
                    icon={isListOver ? 'map-outline' : 'list'}
                    label={isListOver ? 'Show the map' : 'Show the list'}
                    onPress={() => {
                      setWantsList(!isListOver);
                      select();
                    }}
                  />
                )}
              </Row>
            )}
            {hasVehicles && (isDesk || !selected) && (
              <View style={styles.chips}>
                <ChipRow style={styles.inset}>
                  <StateChips {...filters} />
                  {!isDesk && <KindChips {...filters} />}
                </ChipRow>
              </View>
            )}
            <Column gap="sm" style={[styles.inset, styles.banners]}>
              <OfflineBanner dataFrom={fleet.dataFrom} />
              {mayChooseBaseMap &&
                !isListOver &&
                !selected &&
                fleet.items?.some(isOnMap) &&
                live.viewport && <StreetsHint viewport={live.viewport} />}
            </Column>
          </Column>
          {!isListOver && (
            <MapButtons onMove={view.move} bottom={bottom}>
              {(isDesk || !selected) && <MapTools viewport={live.viewport} />}
              {shown.some(isOnMap) && (
                <FloatingButton
                  icon="scan-outline"
                  label="Fit all vehicles"
                  onPress={view.fitAll}
                />
              )}
            </MapButtons>
          )}
          {summary &&
            (isDesk ? (
              <View style={[styles.cardRoom, { top: barHeight }]}>
                <ScrollView style={styles.card} contentContainerStyle={styles.cardBody}>
                  {summary}
                </ScrollView>
              </View>
            ) : (
              <MarkerSheet
                onHeight={(height) => {
                  setSheetHeight(height);
                  if (view.isFollowing) view.follow();
                }}
                onClose={() => select()}
              >
                {summary}
              </MarkerSheet>
            ))}
        </Column>
      </Row>
      {live.huddle && (
        <Sheet
          fill
          title={`${countOf(live.huddle.length, 'vehicle')} here`}
          onClose={live.closeHuddle}
        >
          {list(live.huddle)}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: size.sidebar,
    maxWidth: '38%',
    backgroundColor: colors.bar,
    borderRightWidth: size.hairline,
    borderColor: colors.separator,
  },
  sidebarHead: { padding: space.lg },
  count: { flexGrow: 1, textAlign: 'right' },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  inset: { paddingHorizontal: space.gap },
  chips: { alignSelf: 'flex-start', maxWidth: '100%' },
  banners: { maxWidth: size.form - size.statTile, pointerEvents: 'box-none' },
  listOver: { ...StyleSheet.absoluteFill, backgroundColor: colors.screen },
  cardRoom: {
    position: 'absolute',
    left: space.gap,
    bottom: size.header,
    width: size.sidebar,
    pointerEvents: 'box-none',
  },
  card: {
    flexGrow: 0,
    borderWidth: size.hairline,
    borderColor: colors.pressed,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  cardBody: { padding: space.lg },
});
