// The table of base maps.
import type { BaseMapForm } from '@fleet/core/basemap';
import type { Generated } from 'kysely';
import type { MapFile } from './pmtiles';

export type StoredChoice = BaseMapForm | (MapFile & { kind: 'pmtiles'; key: string });

declare module '@fleet/server/platform' {
  interface Tables {
    baseMaps: { orgId: Generated<number>; choice: Generated<StoredChoice>; sketch: string | null };
  }
}

export const baseMapMigrations = {
  '0005_tracking_base_map': `
    create table base_maps (
      org_id integer primary key,
      choice jsonb not null default '{"kind": "none"}',
      sketch text
    );`,
};
