// Adds or changes a place: a name, and a circle or polygon drawn on the map.
import {
  type Place,
  placeForm,
  type PlaceForm,
  placeRoutes,
  placeShapeSchema,
} from '@fleet/core/tracking';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { z } from 'zod';
import { EditGate } from '@/components/fleet/EditGate';
import { RemoveButton } from '@/components/fleet/RemoveButton';
import {
  Button,
  FieldFrame,
  Screen,
  Segmented,
  SubmitButton,
  TextField,
  useDiscardGuard,
} from '@/components/ui';
import { space } from '@/constants';
import { useApiMutation } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { usePlace } from '@/lib/hooks/places';
import { goBack } from '@/lib/navigation';
import { useOrg } from '@/lib/session';
import { MapLayout } from '../map/MapLayout';
import { DrawingMap } from './DrawingMap';
import { radiusOptions, radiusText } from './radius';

const kinds = [
  { value: 'circle', label: 'Circle', icon: 'ellipse-outline' },
  { value: 'polygon', label: 'Polygon', icon: 'shapes-outline' },
] as const;

/** Whatever is wrong with the shape is said once, under the shape's own field. */
const drawnForm = placeForm.extend({
  shape: z.custom<PlaceForm['shape'] | null>().transform((shape, context) => {
    const { data, error } = placeShapeSchema.safeParse(shape);
    if (error)
      context.addIssue(shape ? error.issues[0]!.message : 'Tap the map where the place is');
    return data ?? z.NEVER;
  }),
});

function PlaceEditor({ place }: { place?: Place }) {
  const { unit } = useOrg();
  const form = useZodForm(drawnForm, { name: place?.name ?? '', shape: place?.shape ?? null });
  const { field, fieldState } = useController({ control: form.control, name: 'shape' });
  const shape = field.value ?? undefined;
  const create = useApiMutation(placeRoutes.create);
  const update = useApiMutation(placeRoutes.update);
  useDiscardGuard(form);

  // Kept, so that a slip onto the other kind of shape loses no drawing.
  const [otherShape, setOtherShape] = useState<PlaceForm['shape']>();
  function drawAs(kind: PlaceForm['shape']['kind']) {
    if (kind === (shape?.kind ?? 'circle')) return;
    setOtherShape(shape);
    field.onChange(otherShape ?? (kind === 'polygon' ? { kind, points: [] } : null));
  }

  async function save(body: PlaceForm) {
    if (!place) return router.replace(`/places/${(await create.mutateAsync({ body })).id}`);
    await update.mutateAsync({ params: { id: place.id }, body });
    goBack(`/places/${place.id}`);
  }

  const hint = !shape
    ? 'Tap the map where the place is.'
    : shape.kind === 'circle'
      ? `Radius ${radiusText(shape.radiusM, unit)}. Hold and drag the handles to move or resize it.`
      : 'Tap each corner in turn. Hold and drag a corner to move it.';
  return (
    <Screen
      title={place ? 'Edit place' : 'Add place'}
      layout="fill"
      width="full"
      needs="manageFleet"
      backTo="/places"
    >
      <MapLayout map={<DrawingMap shape={shape} onChange={field.onChange} placeId={place?.id} />}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: space.lg, gap: space.gap }}
        >
          <TextField form={form} name="name" label="Name" placeholder="North depot" />
          <FieldFrame hint={hint} error={fieldState.error?.message}>
            <Segmented
              label="Shape"
              options={kinds}
              value={shape?.kind ?? 'circle'}
              onChange={drawAs}
            />
          </FieldFrame>
          {shape?.kind === 'circle' && (
            <Segmented
              label="Radius"
              options={radiusOptions(unit)}
              value={shape.radiusM}
              onChange={(radiusM) => field.onChange({ ...shape, radiusM })}
            />
          )}
          {shape?.kind === 'polygon' && shape.points.length > 0 && (
            <Button
              kind="secondary"
              icon="arrow-undo-outline"
              label="Remove the last corner"
              onPress={() => field.onChange({ ...shape, points: shape.points.slice(0, -1) })}
            />
          )}
          <SubmitButton form={form} onSubmit={save} />
          {place && (
            <RemoveButton
              verb="Remove"
              kind="place"
              name={place.name}
              consequence="Stops there lose its name. Trips and positions stay."
              route={placeRoutes.remove}
              id={place.id}
              form={form}
              list="/places"
            />
          )}
        </ScrollView>
      </MapLayout>
    </Screen>
  );
}

export const NewPlaceScreen = () => <PlaceEditor />;

export function EditPlaceScreen() {
  const query = usePlace(useLocalSearchParams<{ id: string }>().id);
  return (
    <EditGate title="Edit place" query={query}>
      {(place) => <PlaceEditor place={place} />}
    </EditGate>
  );
}
