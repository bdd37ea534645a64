// The live map's camera: it opens on the fleet, shows what a filter finds, and follows one vehicle.
import { useCallback, useState } from 'react';
import { mapZoom } from '@/constants/map';
import { useIsDesk } from '@/lib/layout';
import { bulkOf } from '../surface/camera';
import type { CameraMove } from '../surface/scene';
import { fitFleet } from '../viewParam';
import type { LocatedVehicle } from './clusters';

export function useFleetCamera(
  vehicles: readonly LocatedVehicle[],
  selected: LocatedVehicle | undefined,
  /** Changes when the user asks for other vehicles. */
  question: string,
) {
  const [camera, setCamera] = useState<CameraMove>();
  const [isFollowing, setFollowing] = useState(true);
  const isDesk = useIsDesk();
  const points = () => vehicles.map(({ position }) => position);

  // A fleet of one is followed without being chosen.
  const subject = (selected ?? (vehicles.length === 1 ? vehicles[0] : undefined))?.position;
  const now = {
    question: vehicles.length > 0 ? question : undefined,
    selectedId: selected?.vehicle.id,
    subjectId: subject?.vehicleId,
    place: `${subject?.lat},${subject?.lon}`,
  };
  const [seen, setSeen] = useState<Partial<typeof now>>({ place: now.place });
  const close = subject && { center: subject, zoom: mapZoom.vehicle };
  const changed = (key: keyof typeof now) => now[key] !== seen[key];

  if (changed('question') || changed('selectedId') || changed('subjectId') || changed('place')) {
    setSeen(now);
    if (selected && changed('selectedId')) {
      setFollowing(true);
      setCamera(close);
    } else if (changed('question') && !selected) {
      setFollowing(true);
      // A few far-off vehicles would leave the rest as one huddle on a phone.
      const isOpening = seen.question === undefined && !isDesk;
      setCamera(fitFleet(isOpening ? bulkOf(points()) : points()));
    } else if (subject && isFollowing && !changed('subjectId') && changed('place')) {
      setCamera({ center: subject, glides: true });
    }
  }

  return {
    camera,
    subject,
    isFollowing,
    letGo: useCallback(() => setFollowing(false), []),
    follow() {
      setFollowing(true);
      setCamera(close);
    },
    fitAll() {
      setFollowing(vehicles.length === 1);
      setCamera(fitFleet(points()));
    },
    move: useCallback((move?: CameraMove) => {
      if (move && 'fit' in move) setFollowing(false);
      setCamera(move);
    }, []),
  };
}
