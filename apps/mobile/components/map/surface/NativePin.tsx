// One pin on the phone's map.
import { type Point, wrapLon } from '@fleet/core/tracking';
import { type Ref, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { type LatLng, type MapMarker, type MapMarkerProps, Marker } from 'react-native-maps';
import { SvgXml } from 'react-native-svg';
import { Text } from '@/components/ui';
import { radius, size, space, typeScale } from '@/constants';
import { mapColors, mapMs, mapSize } from '@/constants/map';
import { createGlider } from './glide';
import { pinArt } from './pinArt';
import { type MapPin, pinLayer } from './scene';

export const toLatLng = ({ lat, lon }: Point): LatLng => ({
  latitude: lat,
  longitude: wrapLon(lon),
});

export const fromLatLng = ({ latitude, longitude }: LatLng) => ({ lat: latitude, lon: longitude });

const CAPTION_HEIGHT = typeScale.pill.lineHeight;

type GlidingProps = { pin: MapPin; ref: Ref<MapMarker> } & Omit<MapMarkerProps, 'coordinate'>;

// The library's own marker animation is missing for Google Maps on iOS, so the coordinate moves.
function GlidingMarker({ pin, ...props }: GlidingProps) {
  const { lat, lon, glides } = pin;
  const [shown, setShown] = useState<Point>({ lat, lon });
  const [glider] = useState(() => createGlider(shown, setShown));
  useEffect(() => glider.moveTo({ lat, lon }, glides), [glider, lat, lon, glides]);
  useEffect(() => glider.stop, [glider]);
  return <Marker {...props} coordinate={toLatLng(shown)} />;
}

export function NativePin({ pin }: { pin: MapPin }) {
  const { caption, onDrag } = pin;
  const art = pinArt(pin);
  // Google Maps shows a picture of the view. Taking one is slow, so it is done only on a change.
  const [pictured, setPictured] = useState('');
  const marker = useRef<MapMarker>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      // Android tracks no change to a marker that stands still, such as one that goes offline.
      if (Platform.OS === 'android') marker.current?.redraw();
      setPictured(art);
    }, mapMs.snapshot);
    return () => clearTimeout(timer);
  }, [art]);
  const height = size.touch + (caption ? CAPTION_HEIGHT : 0);
  // A place's name stands above it, clear of the caption of a vehicle parked there.
  const isAbove = pin.look.kind === 'name';
  return (
    <GlidingMarker
      ref={marker}
      pin={pin}
      identifier={pin.id}
      accessibilityLabel={pin.label}
      anchor={{ x: 0.5, y: isAbove ? 1 - size.touch / 2 / height : size.touch / 2 / height }}
      zIndex={pinLayer(pin)}
      tracksViewChanges={pictured !== art}
      draggable={Boolean(onDrag)}
      onDragEnd={(event) => onDrag?.(fromLatLng(event.nativeEvent.coordinate))}
      onPress={pin.onPress}
    >
      <View collapsable={false} style={[styles.pin, { height }, isAbove && styles.above]}>
        <SvgXml xml={art} />
        {caption && (
          <Text variant="pill" numberOfLines={1} allowFontScaling={false} style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
    </GlidingMarker>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', maxWidth: mapSize.caption },
  above: { flexDirection: 'column-reverse' },
  caption: {
    paddingHorizontal: space.xxs,
    borderRadius: radius.badge,
    backgroundColor: mapColors.halo,
  },
});
