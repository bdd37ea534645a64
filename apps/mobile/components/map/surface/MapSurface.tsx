// The map on a phone: Google Maps, through react-native-maps.
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { colors, motionMs, size, tint } from '@/constants';
import { googleMapStyle, mapMs, mapSize, mapZoom } from '@/constants/map';
import { fromLatLng, NativePin, toLatLng } from './NativePin';
import type { CameraMove, MapArea, MapLine, MapSurfaceProps } from './scene';

const margin = mapSize.fitMargin;

const Lines = memo(function Lines({ lines }: { lines?: readonly MapLine[] }) {
  return lines?.map(({ points, color, style }, index) => (
    <Polyline
      // A native line keeps a dash or colours that are taken away, so each style has its own.
      key={`${index} ${style} ${typeof color}`}
      coordinates={points.map(toLatLng)}
      {...(typeof color === 'string' ? { strokeColor: color } : { strokeColors: [...color] })}
      strokeWidth={style ? mapSize.thinRoute : mapSize.route}
      lineDashPattern={style === 'dashed' ? [...mapSize.dash] : undefined}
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

export function MapSurface(props: MapSurfaceProps) {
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
    } else if ('centre' in to) {
      map.current?.animateCamera(
        { center: toLatLng(to.centre), ...((to.zoom ?? 0) > current && { zoom: to.zoom }) },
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
