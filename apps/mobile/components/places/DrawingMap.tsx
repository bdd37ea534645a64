// A map on which one shape is drawn, over the organization's other places.
import { type PlaceShape, type Point, shapeBox } from '@fleet/core/tracking';
import { useMemo, useState } from 'react';
import { FloatingButton } from '@/components/ui';
import { useOrg } from '@/lib/session';
import { MapButtons } from '../map/MapButtons';
import { boxCenter, fitBox } from '../map/surface/camera';
import { MapSurface } from '../map/surface/MapSurface';
import type { MapViewport } from '../map/surface/scene';
import { usePlaceLayer } from '../map/usePlaceLayer';
import { useOpeningCamera } from '../map/viewParam';
import { afterTap, handlesOf } from './drawing';
import { usualRadius } from './radius';

interface Props {
  shape?: PlaceShape;
  onChange: (shape: PlaceShape) => void;
  /** The place being redrawn, whose saved outline stays hidden. */
  placeId?: string;
}

export function DrawingMap({ shape, onChange, placeId }: Props) {
  const { unit } = useOrg();
  const [camera, setCamera] = useOpeningCamera(shape && fitBox(shapeBox(shape)));
  const [viewport, setViewport] = useState<MapViewport>();
  const others = usePlaceLayer(viewport, placeId);
  const isDrawable = shape && (shape.kind === 'circle' || shape.points.length > 1);
  const areas = useMemo(
    () => (isDrawable ? [...others.areas, { shape, selected: true }] : others.areas),
    [others.areas, isDrawable, shape],
  );
  const draw = (point: Point) => onChange(afterTap(shape, point, usualRadius(unit)));
  return (
    <>
      <MapSurface
        label="Drawing map"
        {...{ camera, areas }}
        pins={[...others.names, ...handlesOf(shape, onChange)]}
        onViewport={setViewport}
        onPress={draw}
      />
      <MapButtons onMove={setCamera}>
        {viewport && (
          <FloatingButton
            icon="pin-outline"
            label="Mark the middle of the map"
            onPress={() => draw(boxCenter(viewport.box))}
          />
        )}
      </MapButtons>
    </>
  );
}
