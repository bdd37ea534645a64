// The organization's places, on a map and in a list.
import { shapeCenter } from '@fleet/core/tracking';
import { useMemo, useState } from 'react';
import {
  Button,
  Column,
  ListRow,
  PagedList,
  Screen,
  SearchBox,
  TitleAction,
} from '@/components/ui';
import { space } from '@/constants';
import { countOf } from '@/lib/format';
import { usePlaces } from '@/lib/hooks/places';
import { useCan, useOrg } from '@/lib/session';
import { MapButtons } from '../map/MapButtons';
import { MapLayout } from '../map/MapLayout';
import { MapSurface } from '../map/surface/MapSurface';
import type { MapViewport } from '../map/surface/scene';
import { placeNames } from '../map/usePlaceLayer';
import { fitFleet, useOpeningCamera, viewParam } from '../map/viewParam';
import { radiusText } from './radius';

export function PlacesScreen() {
  const { unit } = useOrg();
  const query = usePlaces();
  const mayEdit = useCan('manageFleet');
  const [search, setSearch] = useState('');
  const [viewport, setViewport] = useState<MapViewport>();
  const [camera, setCamera] = useOpeningCamera();
  const wanted = search.trim().toLowerCase();
  const items = useMemo(
    () => query.items?.filter(({ name }) => name.toLowerCase().includes(wanted)),
    [query.items, wanted],
  );
  const areas = useMemo(() => items?.map(({ shape }) => ({ shape, selected: true })), [items]);
  const [fitted, setFitted] = useState(items?.slice(0, 0));
  if (items?.length && items !== fitted) {
    setFitted(items);
    setCamera(fitFleet(items.map(({ shape }) => shapeCenter(shape))));
  }
  const add = {
    icon: 'add',
    label: 'Add place',
    href: `/places/new${viewParam(viewport)}`,
  } as const;
  return (
    <Screen
      title="Places"
      layout="fill"
      width="full"
      dataFrom={query.dataUpdatedAt}
      actions={mayEdit && <TitleAction {...add} />}
    >
      <MapLayout
        head={
          Boolean(query.items?.length) && (
            <Column style={{ padding: space.gap }}>
              <SearchBox label="Search places" value={search} onChange={setSearch} />
            </Column>
          )
        }
        map={
          <>
            <MapSurface
              label="Places"
              {...{ camera, areas }}
              pins={placeNames(items ?? [], viewport)}
              onViewport={setViewport}
            />
            <MapButtons onMove={setCamera} />
          </>
        }
      >
        <PagedList
          flush
          query={{ ...query, items }}
          renderItem={({ id, name, shape }) => (
            <ListRow
              icon={shape.kind === 'circle' ? 'ellipse-outline' : 'shapes-outline'}
              title={name}
              subtitle={
                shape.kind === 'circle'
                  ? `Radius ${radiusText(shape.radiusM, unit)}`
                  : countOf(shape.points.length, 'corner')
              }
              href={`/places/${id}`}
            />
          )}
          empty={
            wanted
              ? { icon: 'search', title: 'No places match' }
              : {
                  icon: 'location-outline',
                  title: 'No places yet',
                  text: 'Draw your depots and customers. Stops take their names, and each lists who came and went.',
                  action: mayEdit && <Button {...add} label="Draw the first place" />,
                }
          }
        />
      </MapLayout>
    </Screen>
  );
}
