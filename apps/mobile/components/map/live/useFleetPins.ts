// The fleet's markers: single vehicles, clusters, and the chosen vehicle, which never merges.
import { vehicleLabel } from '@fleet/core/fleet';
import { type VehicleState, vehicleStateLabels } from '@fleet/core/tracking';
import { useMemo } from 'react';
import { countOf } from '@/lib/format';
import { useFitness } from '@/lib/hooks/compliance';
import { withRoomyCaptions } from '../surface/captions';
import type { MapPin, MapViewport } from '../surface/scene';
import { clusterVehicles, CROWD, type LocatedVehicle } from './clusters';

interface Options {
  vehicles: readonly LocatedVehicle[];
  selected?: LocatedVehicle;
  viewport?: MapViewport;
  onSelect: (vehicleId: string) => void;
  onOpenCluster: (members: LocatedVehicle[]) => void;
}

export function useFleetPins({ vehicles, selected, viewport, onSelect, onOpenCluster }: Options) {
  const unfit = useFitness().ofVehicle;
  return useMemo(() => {
    if (!viewport) return [];
    const groups = clusterVehicles(
      vehicles.filter((tracked) => tracked !== selected),
      viewport,
    );
    const hasRoom = groups.length <= CROWD;

    function vehiclePin({ vehicle, position }: LocatedVehicle): MapPin {
      const { lat, lon, state, heading } = position;
      const isSelected = vehicle.id === selected?.vehicle.id;
      const flagged = unfit.has(vehicle.id);
      return {
        id: vehicle.id,
        lat,
        lon,
        look: { kind: 'vehicle', state, heading: heading ?? 0, flagged },
        label: `${vehicleLabel(vehicle)}, ${vehicleStateLabels[state]}${flagged ? ', unfit to drive' : ''}`,
        caption: hasRoom || isSelected ? vehicleLabel(vehicle) : undefined,
        selected: isSelected,
        glides: hasRoom || isSelected,
        onPress: () => onSelect(vehicle.id),
      };
    }

    const pins = groups.map(({ lat, lon, members }): MapPin => {
      if (members.length === 1) return vehiclePin(members[0]!);
      const counts: Partial<Record<VehicleState, number>> = {};
      for (const { position } of members)
        counts[position.state] = (counts[position.state] ?? 0) + 1;
      return {
        id: `cluster ${members[0]!.vehicle.id}`,
        lat,
        lon,
        look: { kind: 'cluster', counts },
        label: countOf(members.length, 'vehicle'),
        glides: hasRoom,
        onPress: () => onOpenCluster(members),
      };
    });
    return withRoomyCaptions(selected ? [vehiclePin(selected), ...pins] : pins, viewport.zoom);
  }, [vehicles, selected, viewport, unfit, onSelect, onOpenCluster]);
}
