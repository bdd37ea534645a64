// The road camera's latest picture, covering its parent.
import type { VehicleCameras } from '@fleet/core/streaming';
import { Image, StyleSheet } from 'react-native';
import { ClipPoster } from '@/components/video/ClipPoster';

export function RoadPicture({ picture }: Pick<VehicleCameras, 'picture'>) {
  if (!picture) return null;
  if (picture.kind === 'clip') return <ClipPoster url={picture.url} />;
  return <Image aria-hidden source={{ uri: picture.url }} style={StyleSheet.absoluteFill} />;
}
