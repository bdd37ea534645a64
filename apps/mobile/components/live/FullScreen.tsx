// The stage over the whole display, with the speed, a small map and the countdown kept in view.
import type { VehicleCameras } from '@fleet/core/streaming';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, Row, Text } from '@/components/ui';
import { colors, space } from '@/constants';
import { Stage } from './Stage';
import { InsetMap } from './VehicleCards';

/** A modal fills only the browser's window. */
function useBrowserFullScreen(onLeft: () => void) {
  const left = useEffectEvent(onLeft);
  useEffect(() => {
    if (Platform.OS !== 'web' || !document.fullscreenEnabled) return;
    const onChange = () => document.fullscreenElement || left();
    document.addEventListener('fullscreenchange', onChange);
    document.documentElement.requestFullscreen().catch(() => {});
    return () => {
      document.removeEventListener('fullscreenchange', onChange);
      if (document.fullscreenElement) void document.exitFullscreen();
    };
  }, []);
}

interface Props {
  vehicle: VehicleCameras;
  /** The countdown and its buttons. */
  controls: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function FullScreen({ vehicle, controls, onClose, children }: Props) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  useBrowserFullScreen(onClose);
  return (
    <Modal
      aria-label="Live video, full screen"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* A modal is a window of its own on iOS, and has its own safe area. */}
      <SafeAreaProvider>
        <SafeAreaView style={styles.ground}>
          <Row style={styles.bar}>
            <Row grow>
              <Text variant="header" numberOfLines={1}>
                {vehicle.label}
              </Text>
            </Row>
            {controls}
            <IconButton icon="contract" label="Leave full screen" onPress={onClose} />
          </Row>
          <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
            <View style={styles.centered}>
              <Stage room={room} isWide={room.width > room.height}>
                {children}
              </Stage>
            </View>
            <InsetMap vehicleId={vehicle.vehicleId} />
          </View>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.stage },
  bar: { paddingLeft: space.lg, paddingRight: space.xxs, paddingVertical: space.xxs },
  room: { flex: 1 },
  centered: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});
