// The map on a phone: Google Maps, through react-native-maps.
import { metersBetween } from '@fleet/core/tracking';
import Constants from 'expo-constants';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { Text } from '@/components/ui';
import { colors, motionMs, size, space, tint } from '@/constants';
import { googleMapStyle, mapColors, mapMs, mapSize, mapZoom } from '@/constants/map';
import { fromLatLng, NativePin, toLatLng } from './NativePin';
import type { CameraMove, MapArea, MapLine, MapSurfaceProps } from './scene';

const margin = mapSize.fitMargin;

const DASHES_PER_LINE = 20;

/** Android counts a dash in pixels. iOS counts it in meters, so there it is a share of the line. */
function dashesOf(points: MapLine['points']) {
  const [dash, gap] = mapSize.dash;
  const lengthM = Math.max(1, metersBetween(points[0]!, points.at(-1)!));
  const unit = Platform.OS === 'ios' ? lengthM / DASHES_PER_LINE / (dash + gap) : PixelRatio.get();
  return [dash * unit, gap * unit];
}

const Lines = memo(function Lines({ lines }: { lines?: readonly MapLine[] }) {
  return lines?.map(({ points, color, style }, index) => (
    <Polyline
      // A native line keeps a dash or colors that are taken away, so each style has its own.
      key={`${index} ${style} ${typeof color}`}
      coordinates={points.map(toLatLng)}
      {...(typeof color === 'string' ? { strokeColor: color } : { strokeColors: [...color] })}
      strokeWidth={style ? mapSize.thinRoute : mapSize.route}
      lineDashPattern={style === 'dashed' ? dashesOf(points) : undefined}
    />
  ));
});

const Areas = memo(function Areas({ areas }: { areas?: readonly MapArea[] }) {
  return areas?.map(({ shape, selected }, index) => {
    const ink = selected ? 'accent' : 'muted';
    const strokeWidth = selected ? size.edge : size.hairline;
    const look = { strokeColor: colors[ink], fillColor: tint(ink), strokeWidth };
    return shape.kind === 'circle' ? (
      <Circle key={index} center={toLatLng(shape)} radius={shape.radiusM} {...look} />
    ) : (
      <Polygon key={index} coordinates={shape.points.map(toLatLng)} {...look} />
    );
  });
});

function GoogleMap(props: MapSurfaceProps) {
  const { label, pins, lines, areas, camera, insets, embedded } = props;
  const { top = 0, bottom = 0, left = 0 } = insets ?? {};
  const map = useRef<MapView>(null);
  const zoom = useRef<number>(undefined);
  const [isLoaded, setLoaded] = useState(false);
  const [width, setWidth] = useState(0);
  // Android throws when the camera or the padding is set before the map has a size.
  const isReady = isLoaded && width > 0;

  const move = useEffectEvent((to: CameraMove) => {
    const current = zoom.current ?? mapZoom.least;
    if ('fit' in to) {
      const { south, north, west, east } = to.fit;
      const corners = [
        { lat: south, lon: west },
        { lat: south, lon: (west + east) / 2 },
        { lat: north, lon: east },
      ];
      map.current?.fitToCoordinates(corners.map(toLatLng), {
        edgePadding: { top: margin, right: margin, bottom: margin, left: margin },
        animated: current > mapZoom.least,
      });
    } else if ('center' in to) {
      map.current?.animateCamera(
        { center: toLatLng(to.center), ...((to.zoom ?? 0) > current && { zoom: to.zoom }) },
        { duration: to.glides && current > mapZoom.least ? mapMs.glide : motionMs.camera },
      );
    } else map.current?.animateCamera({ zoom: current + to.zoomBy }, { duration: motionMs.camera });
  });
  useEffect(() => {
    if (isReady && camera) move(camera);
  }, [isReady, camera]);

  function report({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) {
    // Across longitude 180 the library's width comes out negative.
    const across = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
    if (width === 0 || across === 0) return;
    zoom.current = Math.log2((360 * (width - left)) / mapSize.tile / across);
    const box = {
      south: latitude - latitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      west: longitude - across / 2,
      east: longitude + across / 2,
    };
    props.onViewport?.({ box, zoom: zoom.current });
  }

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={googleMapStyle}
      mapPadding={isReady ? { top, bottom, left, right: 0 } : undefined}
      scrollEnabled={!embedded}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setLoaded(true)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onRegionChangeComplete={report}
      // A tap on one of Google's labels comes here, and not as a press.
      onPoiClick={({ nativeEvent }) => props.onPress?.(fromLatLng(nativeEvent.coordinate))}
      onPanDrag={props.onUserPan}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          props.onPress?.(fromLatLng(nativeEvent.coordinate));
      }}
    >
      <Areas areas={areas} />
      <Lines lines={lines} />
      {pins?.map((pin) => (
        <NativePin key={pin.id} pin={pin} />
      ))}
    </MapView>
  );
}

export function MapSurface(props: MapSurfaceProps) {
  // Without its key, Google's map ends the app on Android and is not built in on iOS.
  if (!Constants.expoConfig?.extra?.googleMaps?.[Platform.OS]) {
    return (
      <View style={styles.noMap}>
        <Text color="muted" center>
          No map: this app was built without a Google Maps key.
        </Text>
      </View>
    );
  }
  const top = props.insets?.top;
  return (
    <>
      <GoogleMap {...props} />
      {top ? (
        // Keeps the status bar readable over street names.
        <LinearGradient
          colors={[mapColors.halo, 'transparent']}
          style={[styles.shade, { height: top }]}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  noMap: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: mapColors.land,
  },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
