// One pin on the phone's map.
import { type Point, wrapLon } from '@fleet/core/tracking';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { type LatLng, type MapMarker, type MapMarkerProps, Marker } from 'react-native-maps';
import { SvgXml } from 'react-native-svg';
import { markerPictures } from '@/assets/markers';
import { Text } from '@/components/ui';
import { radius, size, space } from '@/constants';
import { mapColors, mapMs, mapSize } from '@/constants/map';
import { createGlider } from './glide';
import { pinArt } from './pinArt';
import { type MapPin, pinLayer } from './scene';
import { pictureName } from './vehicleArt';

export const toLatLng = ({ lat, lon }: Point): LatLng => ({
  latitude: lat,
  longitude: wrapLon(lon),
});

export const fromLatLng = ({ latitude, longitude }: LatLng) => ({ lat: latitude, lon: longitude });

// The library's own marker animation is missing for Google Maps on iOS, so the coordinate moves.
function useGlide({ lat, lon, glides }: MapPin) {
  const [shown, setShown] = useState<Point>({ lat, lon });
  const [glider] = useState(() => createGlider(shown, setShown));
  useEffect(() => glider.moveTo({ lat, lon }, glides), [glider, lat, lon, glides]);
  useEffect(() => glider.stop, [glider]);
  return toLatLng(shown);
}

/** On iOS the library wraps an `image` in a view anyway, and loses an `icon` when pins reorder. */
function pictureOf({ look, selected }: MapPin) {
  if (Platform.OS !== 'android' || look.kind !== 'vehicle' || look.flagged || selected) return;
  return markerPictures[pictureName(look)];
}

/** Google Maps shows a snapshot of the children. That is slow, so only a new `content` takes one. */
function ViewMarker({ content, ...props }: MapMarkerProps & { content: string }) {
  const [taken, setTaken] = useState('');
  const marker = useRef<MapMarker>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      // Android tracks no change to a marker that stands still, such as one that goes offline.
      if (Platform.OS === 'android') marker.current?.redraw();
      setTaken(content);
    }, mapMs.snapshot);
    return () => clearTimeout(timer);
  }, [content]);
  return <Marker ref={marker} {...props} tracksViewChanges={taken !== content} />;
}

export function NativePin({ pin }: { pin: MapPin }) {
  const { caption, onDrag } = pin;
  const placed = { coordinate: useGlide(pin), zIndex: pinLayer(pin), onPress: pin.onPress };
  const named = { identifier: pin.id, accessibilityLabel: pin.label };
  const symbol = { ...placed, ...named, anchor: { x: 0.5, y: 0.5 } };
  // A place's name stands above it, clear of the caption of a vehicle parked there.
  const isName = pin.look.kind === 'name';
  const picture = pictureOf(pin);
  const art = picture || isName ? undefined : pinArt(pin);
  return (
    <>
      {picture && <Marker {...symbol} image={picture} tracksViewChanges={false} />}
      {art && (
        <ViewMarker
          {...symbol}
          content={art}
          draggable={Boolean(onDrag)}
          onDragEnd={(event) => onDrag?.(fromLatLng(event.nativeEvent.coordinate))}
        >
          <View collapsable={false} style={styles.symbol}>
            <SvgXml xml={art} />
          </View>
        </ViewMarker>
      )}
      {caption && (
        <ViewMarker
          // iOS measures a marker once, so another caption needs another marker.
          key={caption}
          {...placed}
          {...(isName && named)}
          content={caption}
          anchor={{ x: 0.5, y: isName ? 1 : 0 }}
        >
          <View collapsable={false} style={isName ? styles.above : styles.below}>
            <Text variant="pill" numberOfLines={1} allowFontScaling={false} style={styles.caption}>
              {caption}
            </Text>
          </View>
        </ViewMarker>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  symbol: { width: size.touch, height: size.touch },
  above: { paddingBottom: size.touch / 2 },
  below: { paddingTop: size.touch / 2 },
  caption: {
    maxWidth: mapSize.caption,
    paddingHorizontal: space.xxs,
    borderRadius: radius.badge,
    backgroundColor: mapColors.halo,
  },
});
