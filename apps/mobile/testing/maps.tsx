// react-native-maps as plain views, found by the test ids `map` and `map-marker`.
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const camera = {
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
  fitToCoordinates: jest.fn(),
  setCamera: jest.fn(),
  getCamera: jest.fn(async () => ({ zoom: 12 })),
};

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => camera);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a map gets ready once
  useEffect(() => props.onMapReady?.(), []);
  return <View testID="map" {...props} />;
}

export const markers = { redraw: jest.fn() };

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => markers);
  return <View testID="map-marker" {...props} />;
}

export const Polyline = (props) => <View testID="map-line" {...props} />;
export const Polygon = (props) => <View testID="map-polygon" {...props} />;
export const Circle = (props) => <View testID="map-circle" {...props} />;
