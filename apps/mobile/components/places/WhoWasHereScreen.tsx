// "Who was here?": the vehicles that came near a point in a span of time.
import type { PlaceShape } from '@fleet/core/tracking';
import { useState } from 'react';
import { FieldFrame, Screen, Segmented } from '@/components/ui';
import { useWhoWasHere } from '@/lib/hooks/places';
import { useOrg } from '@/lib/session';
import { useDebounced } from '@/lib/useDebounced';
import { MapLayout } from '../map/MapLayout';
import { coordinatesText } from '../map/wording';
import { DrawingMap } from './DrawingMap';
import { radiusOptions, radiusText } from './radius';
import { SpanChoice, useSpanChoice } from './SpanChoice';
import { VisitList } from './VisitList';

const prompt = {
  icon: 'pin-outline',
  title: 'Choose a point',
  text: 'Tap the map to see the vehicles that stopped or passed there.',
} as const;

export function WhoWasHereScreen() {
  const { unit } = useOrg();
  const [circle, setCircle] = useState<Extract<PlaceShape, { kind: 'circle' }>>();
  const choice = useSpanChoice(7);
  const asked = useDebounced(circle);
  const visits = useWhoWasHere(
    asked && { lat: asked.lat, lon: asked.lon, radiusM: asked.radiusM, ...choice.span },
  );
  return (
    <Screen title="Who was here?" layout="fill" width="full">
      <MapLayout
        map={
          <DrawingMap
            shape={circle}
            onChange={(shape) => shape.kind === 'circle' && setCircle(shape)}
          />
        }
      >
        <VisitList query={visits} endsNow={!choice.span.to} prompt={circle ? undefined : prompt}>
          <SpanChoice {...choice} />
          {circle && (
            <FieldFrame
              hint={`Within ${radiusText(circle.radiusM, unit)} of ${coordinatesText(circle)}`}
            >
              <Segmented
                label="Radius"
                options={radiusOptions(unit)}
                value={circle.radiusM}
                onChange={(radiusM) => setCircle({ ...circle, radiusM })}
              />
            </FieldFrame>
          )}
        </VisitList>
      </MapLayout>
    </Screen>
  );
}
