// Which of a vehicle's cameras are on the stage, and the streams behind them.
import type { Camera } from '@fleet/core/devices';
import type { VehicleCameras } from '@fleet/core/streaming';
import { isInward } from '@fleet/core/video';
import { useIsFocused } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { isOver, useWatch } from '@/lib/hooks/streams';
import { useOnline } from '@/lib/online';

export type Choice = Camera | 'all';

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
const isAppShown = () => AppState.currentState !== 'background';

export function useLiveView(vehicle: VehicleCameras, choice: Choice | undefined) {
  const isAvailable = useOnline() && vehicle.online;
  // Nobody is watching a hidden screen, and the vehicle pays for the data.
  const isFocused = useIsFocused();
  const isShown = useSyncExternalStore(onAppState, isAppShown) && isFocused;
  const [attempts, setAttempts] = useState({ road: 0, cabin: 0, dms: 0 });

  const chosen = vehicle.cameras.filter(
    ({ camera }) => isAvailable && (choice === 'all' || choice === camera),
  );
  const isBlocked = (camera: Camera) => isInward(camera) && vehicle.blockReason !== null;
  const sourceOf = (camera: Camera) =>
    isShown && !isBlocked(camera) && chosen.some((each) => each.camera === camera)
      ? vehicle.deviceId
      : null;
  const watches = {
    road: useWatch(sourceOf('road'), 'road', attempts.road),
    cabin: useWatch(sourceOf('cabin'), 'cabin', attempts.cabin),
    dms: useWatch(sourceOf('dms'), 'dms', attempts.dms),
  };
  const pictures = chosen.map(({ camera, status }) => ({
    watch: watches[camera],
    status,
    isBlocked: isBlocked(camera),
  }));
  const onStage = pictures.map(({ watch }) => watch);
  const over = onStage.filter(isOver);

  return {
    isAvailable,
    pictures,
    running: onStage.flatMap((watch) => (watch.stream && !isOver(watch) ? [watch.stream] : [])),
    canRestart: over.length > 0,
    restart() {
      for (const { camera } of over) setAttempts((was) => ({ ...was, [camera]: was[camera] + 1 }));
    },
  };
}
export type LiveView = ReturnType<typeof useLiveView>;
